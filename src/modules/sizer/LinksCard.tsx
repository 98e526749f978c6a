import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Droplets from 'lucide-react-native/icons/droplets';

import { LinkRow } from '../../components/controls/LinkRow';
import { Card } from '../../components/layout/Card';
import { SIZING_METHOD_LABELS } from '../../constants/labels';
import { useSizingMethod } from '../../hooks/store/useActiveJob';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeferredEvaluation } from './useSizerForm';

export function LinksCard() {
  const navigation = useAppNavigation();
  const sizingMethod = useSizingMethod();
  const isValid = useDeferredEvaluation(({ edge }) => edge !== undefined);
  return (
    <Card isDivided>
      {isValid && (
        <LinkRow
          icon={PencilRuler}
          label="Hanging plan"
          onPress={() => navigation.navigate('HangingPlan')}
        />
      )}
      {isValid && (
        <LinkRow
          icon={SquareFunction}
          label="How this was worked out"
          onPress={() => navigation.navigate('Calculation')}
        />
      )}
      <LinkRow
        icon={Droplets}
        label="Sizing method"
        value={SIZING_METHOD_LABELS[sizingMethod]}
        onPress={() => navigation.navigate('SizingMethod')}
      />
    </Card>
  );
}

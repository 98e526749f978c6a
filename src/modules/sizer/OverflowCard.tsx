import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { LinkRow } from '../../components/controls/LinkRow';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { ControlRow, RowLabel, rowStyles } from '../../components/layout/Row';
import { FULL_FILL_PCT } from '../../constants/capacities';
import { WARNINGS } from '../../constants/notes';
import type { SizingMethod } from '../../constants/options';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EdgeInput } from '../../models/edge';
import { buildFormFromEdge } from '../../models/form/edgeForm';
import type { EdgeResult } from '../../models/sizing/calculateEdgeResult';
import {
  describeCause,
  describeFills,
  describeFix,
  describeRainLimit,
} from '../../models/sizing/describeSizing';
import { isOverflowing } from '../../models/sizing/fill';
import { findFixes, type Fix } from '../../models/sizing/findFixes';
import { useSaveDraft } from './useSaveDraft';

interface OverflowCardProps {
  edge: EdgeInput;
  result: EdgeResult;
  sizingMethod: SizingMethod;
}

/** Why the edge overflows, or has no gutter that fits, and the changes that would fix it. */
export function OverflowCard({ edge, result, sizingMethod }: OverflowCardProps) {
  const { draft } = useAppStore();
  const navigation = useAppNavigation();
  const { saveDraftAsRuns } = useSaveDraft();
  const fixes = findFixes(edge, sizingMethod);
  const isGutterLimit = result.hasNoFittingGutter || result.troughFillPct > FULL_FILL_PCT;
  const warning = result.hasNoFittingGutter ? ` ${WARNINGS.noFittingGutter}.` : '';

  function applyFix(fix: Fix) {
    if (fix.runCount > 1) {
      saveDraftAsRuns(fix.runCount);
    } else {
      const { choices, outlets } = buildFormFromEdge(fix.edge);
      draft.updateForm({ choices, outlets });
    }
  }

  return (
    <Card isDivided>
      <Banner
        tone={isOverflowing(result) ? 'danger' : 'warning'}
        title={describeRainLimit(edge.rainInHr, result)}
        message={describeCause(result) + warning}
        isCardHeader
      />
      {fixes.map((fix, index) => {
        const title = describeFix(fix, result);
        return (
          <ControlRow key={index} label={title} detail={describeFills(fix.result)} isStrong>
            <Button
              label="Apply"
              spokenLabel={`Apply: ${title}`}
              variant="secondary"
              onPress={() => applyFix(fix)}
            />
          </ControlRow>
        );
      })}
      {fixes.length === 0 && (
        <View style={rowStyles.row}>
          <RowLabel
            label="No standard change fixes this"
            detail="Check the roof area, or ask a professional to design this edge."
            isStrong
          />
        </View>
      )}
      {isGutterLimit && sizingMethod === 'capacityTable' && (
        <LinkRow
          label="Try flow-based sizing"
          detail="By the rule of thumb, more downspouts don’t lower the gutter gauge. Flow-based sizing credits them."
          onPress={() => navigation.navigate('SizingMethod')}
        />
      )}
    </Card>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { HouseDrawing } from '../../components/drawings/HouseDrawing';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Text } from '../../components/Text';
import { MAX_FONT_SCALE, SPACING, TOUCH_TARGET } from '../../constants/theme';
import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppData } from '../../hooks/store/useAppStore';
import { useEdgeEditor } from '../../hooks/store/useEdgeEditor';
import { useLoadSampleHouse } from '../../hooks/store/useLoadSampleHouse';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { EdgeList } from './EdgeList';

function JobLink() {
  const navigation = useAppNavigation();
  const job = useActiveJob();
  return (
    <Touchable
      aria-label={`${job.name}, switch job`}
      onPress={() => navigation.navigate('Jobs')}
      style={styles.jobLink}
    >
      <Text
        variant="captionStrong"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
        style={styles.jobName}
      >
        {job.name}
      </Text>
      <Icon glyph={ChevronDown} color="accent" size={16} />
    </Touchable>
  );
}

function EmptyRoofline() {
  const { addEdge } = useEdgeEditor();
  const loadSampleHouse = useLoadSampleHouse();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<HouseDrawing width={232} />}
        title="No roof edges yet"
        message="Measure one edge of your roof and get its gutter, downspouts and hangers."
      >
        <Button label="Add edge" icon={Plus} onPress={addEdge} />
        <Button label="Load sample house" variant="plain" onPress={loadSampleHouse} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function RooflineScreen({ onOpenSettings }: { onOpenSettings(): void }) {
  const { isCompact } = useLayout();
  const { addEdge } = useEdgeEditor();
  const hasEdges = useAppData((data) => data.edges.length > 0);
  return (
    <Screen>
      <ScreenHeader title="Roofline" subtitleControl={<JobLink />}>
        {hasEdges && isCompact && (
          <IconButton icon={Plus} label="Add edge" variant="primary" onPress={addEdge} />
        )}
        {hasEdges && !isCompact && (
          <Button label="Add edge" icon={Plus} isPinned onPress={addEdge} />
        )}
        <IconButton icon={Settings} label="Settings" variant="outlined" onPress={onOpenSettings} />
      </ScreenHeader>
      {hasEdges ? <EdgeList /> : <EmptyRoofline />}
    </Screen>
  );
}

/** The link's target reaches up over the title, so that it is full size and takes one line. */
const JOB_LINK_OVERLAP = 30;

const styles = StyleSheet.create({
  jobLink: {
    minHeight: TOUCH_TARGET,
    minWidth: 2 * TOUCH_TARGET,
    maxWidth: '100%',
    marginTop: -JOB_LINK_OVERLAP,
    paddingTop: JOB_LINK_OVERLAP,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  jobName: { flexShrink: 1, fontSize: 14 },
});

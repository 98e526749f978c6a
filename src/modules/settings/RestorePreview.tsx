import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Badge } from '../../components/feedback/Badge';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { ControlRow, RowLabel, rowStyles } from '../../components/layout/Row';
import { Footnote, Section } from '../../components/layout/Section';
import { sumBy } from '../../models/arithmetic';
import { formatCount, formatDate, formatList, formatNumber } from '../../models/format';
import type { Backup } from '../../models/storage/backupFile';
import type { RestorePlan, RestoreStatus } from '../../models/storage/backupOperations';

const MAX_LISTED_JOBS = 12;

const STATUS_LABELS: Record<RestoreStatus, string> = {
  new: 'New',
  different: 'Added as a copy',
  present: 'Already here',
};

function listAdditions(plan: RestorePlan): string[] {
  const jobCount = plan.jobs.filter(({ status }) => status !== 'present').length;
  return [
    jobCount > 0 && formatCount(jobCount, 'job'),
    plan.newPrices.length > 0 && formatCount(plan.newPrices.length, 'price'),
    plan.hasNewSettings && 'your default rain and snow',
  ].filter((addition) => addition !== false);
}

interface RestorePreviewProps {
  backup: Backup;
  plan: RestorePlan;
  isRestoring: boolean;
  onRestore(): void;
  onCancel(): void;
}

/** What a backup file holds, and what restoring it would add. */
export function RestorePreview({
  backup,
  plan,
  isRestoring,
  onRestore,
  onCancel,
}: RestorePreviewProps) {
  const additions = listAdditions(plan);
  const unlistedCount = plan.jobs.length - MAX_LISTED_JOBS;
  const contents = [
    formatCount(backup.jobs.length, 'job'),
    formatCount(
      sumBy(backup.jobs, ({ edges }) => edges.length),
      'edge',
    ),
    ...(backup.unitPrices.length > 0 ? [formatCount(backup.unitPrices.length, 'price')] : []),
  ];
  const message =
    additions.length > 0
      ? `Restoring adds ${formatList(additions)}. Nothing on this phone is overwritten.`
      : 'Everything in this backup is already on this phone.';

  return (
    <>
      <Banner tone="info" title={contents.join(' · ')} message={message} />
      {additions.length > 0 && <Button label="Restore" isBusy={isRestoring} onPress={onRestore} />}
      <Button
        label={additions.length > 0 ? 'Cancel' : 'Done'}
        variant="secondary"
        isDisabled={isRestoring}
        onPress={onCancel}
      />
      <Section title={`Backed up ${formatDate(backup.createdAt)}`}>
        <Card isDivided>
          {plan.jobs.slice(0, MAX_LISTED_JOBS).map(({ job, edges, status }) => (
            <ControlRow
              key={job.id}
              label={job.name}
              detail={formatCount(edges.length, 'edge')}
              isStrong
            >
              <Badge
                label={STATUS_LABELS[status]}
                tone={status === 'present' ? 'neutral' : 'accent'}
              />
            </ControlRow>
          ))}
          {unlistedCount > 0 && (
            <View style={rowStyles.row}>
              <RowLabel label={`and ${formatNumber(unlistedCount)} more`} color="textSecondary" />
            </View>
          )}
        </Card>
        {plan.jobs.some(({ status }) => status === 'different') && (
          <Footnote>
            A job that has changed since the backup is added beside the current one, marked
            “(restored)”.
          </Footnote>
        )}
      </Section>
    </>
  );
}

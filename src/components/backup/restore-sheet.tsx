import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { RowCountsCard } from '@/components/export/row-counts-card';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { countAllRows } from '@/lib/db/all-rows';
import type { Backup } from '@/lib/reports/backup/backup-file';
import { summarizeRestore } from '@/lib/reports/backup/restore-summary';
import { restoreBackup } from '@/lib/state/commands/backup';
import { useAppState } from '@/lib/state/context';
import { useBulkCommand } from '@/lib/state/use-bulk-command';
import { useHistoryQuery } from '@/lib/state/use-history-query';

interface RestoreSheetProps {
  backup: Backup;
  onRestored: () => void;
  onCancel: () => void;
}

/** Shows what `backup` holds and what it replaces, and restores it on confirmation. */
export function RestoreSheet({ backup, onRestored, onCancel }: RestoreSheetProps): ReactNode {
  const counts = useHistoryQuery(['rowCounts'], countAllRows);
  const settings = useAppState((state) => state.settings);
  const isPaused = useAppState((state) => state.user?.safety.isPaused ?? false);
  const restore = useBulkCommand(restoreBackup);
  const summary = summarizeRestore(backup, { counts, settings, isPaused });

  return (
    <Sheet title="Restore this backup?" onClose={onCancel}>
      <Text color="textSecondary">{summary.origin}</Text>
      <RowCountsCard counts={summary.counts} />
      {summary.warning ? (
        <Notice icon={TriangleAlert} color="AtRisk" message={summary.warning} />
      ) : null}
      {summary.notes.map((note) => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
      {restore.isError && (
        <ErrorText message="We couldn’t restore it, and nothing was changed. Check that your phone has free space, then try again." />
      )}
      <Button
        variant={summary.warning ? 'critical' : 'primary'}
        label={summary.warning ? 'Replace my data' : 'Restore my data'}
        isBusy={restore.isPending}
        onPress={() => restore.mutate(backup, { onSuccess: onRestored })}
      />
      <Button variant="outline" label="Cancel" onPress={onCancel} />
    </Sheet>
  );
}

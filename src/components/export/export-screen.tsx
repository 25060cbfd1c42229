import Braces from 'lucide-react-native/icons/braces';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactNode, useState } from 'react';

import type { ColoredIcon } from '@/components/icons';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { OptionCard } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { countAllRows } from '@/lib/db/all-rows';
import { EXPORT_TYPES, type ExportType } from '@/lib/reports/export/export-format';
import { shareExport } from '@/lib/state/commands/export';
import { useBulkCommand } from '@/lib/state/use-bulk-command';
import { useHistoryQuery } from '@/lib/state/use-history-query';

import { RowCountsCard } from './row-counts-card';
import { UnencryptedFileNotice } from './unencrypted-file-notice';

const TYPE_OPTIONS: Record<ExportType, ColoredIcon & { title: string; subtitle: string }> = {
  csv: { icon: Table, color: 'walking', title: 'CSV table', subtitle: 'For Excel or Numbers' },
  json: { icon: Braces, color: 'recovery', title: 'JSON file', subtitle: 'For other software' },
};

export function ExportScreen(): ReactNode {
  const [selectedType, setSelectedType] = useState<ExportType>('csv');
  const counts = useHistoryQuery(['rowCounts'], countAllRows);
  const share = useBulkCommand(shareExport);

  return (
    <Screen
      title="Export your data"
      subtitle="Everything you have recorded, in one file with dates and units."
      footer={
        <>
          {share.isError && (
            <ErrorText message="We couldn’t make the file. Check that your phone has free space, then try again." />
          )}
          <Button
            icon={Share}
            label={`Export as ${selectedType.toUpperCase()}`}
            isBusy={share.isPending}
            onPress={() => share.mutate(selectedType)}
          />
        </>
      }
    >
      <Section title="Choose a format">
        {EXPORT_TYPES.map((type) => (
          <OptionCard
            key={type}
            role="radio"
            {...TYPE_OPTIONS[type]}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </Section>
      <UnencryptedFileNotice />
      <Section title="What’s included">
        <RowCountsCard counts={counts} />
      </Section>
    </Screen>
  );
}

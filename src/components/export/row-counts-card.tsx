import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { type ColoredIcon, DOMAIN_ICONS, getGoalIcon, METRIC_ICONS } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { RowCounts, TableName } from '@/lib/db/all-rows';
import { formatNumber } from '@/lib/domain/format';
import { TABLE_LABELS } from '@/lib/reports/export/table-labels';
import { useTheme } from '@/lib/theme/theme';

const LISTED_TABLES: (ColoredIcon & { name: TableName })[] = [
  { name: 'goals', ...getGoalIcon(null) },
  { name: 'checkResults', ...METRIC_ICONS.chairStand },
  { name: 'checkIns', icon: CalendarCheck, color: 'connection' },
  { name: 'weeklyActions', icon: ListChecks, color: 'walking' },
  { name: 'healthSamples', ...DOMAIN_ICONS.endurance },
  { name: 'safetyPauses', icon: ShieldAlert, color: 'recovery' },
  { name: 'coachMessages', icon: MessageCircle, color: 'mind' },
];

/** Lists how many records of each kind a file holds. Kinds with no records are left out. */
export function RowCountsCard({ counts }: { counts: RowCounts }): ReactNode {
  const { isLargeText } = useTheme();
  const entries = LISTED_TABLES.filter(({ name }) => counts[name] > 0).map(({ name, ...icon }) => ({
    icon,
    label: TABLE_LABELS[name],
    count: formatNumber(counts[name]),
  }));

  return (
    <Card label={joinLabel(...entries.map(({ label, count }) => `${label}: ${count}`))}>
      {entries.map(({ icon, label, count }) => (
        <Row key={label} gap={isLargeText ? 'xs' : 'md'}>
          {!isLargeText && <IconTile {...icon} size={36} />}
          <Column fill>
            <Text>{label}</Text>
          </Column>
          <Text variant="number">{count}</Text>
        </Row>
      ))}
    </Card>
  );
}

import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { LinkRow } from '@/components/ui/link-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { ScoreComparison } from '@/lib/domain/reports/period-report';
import { formatDifference } from '@/lib/domain/reports/report-text';

import { DifferenceChip } from './difference-chip';

function ScoreRow({ comparison }: { comparison: ScoreComparison }): ReactNode {
  const { key: domain, value, previousValue } = comparison;
  const difference = previousValue === null ? null : value - previousValue;
  const label = joinLabel(
    `${DOMAIN_LABELS[domain]}: ${value} out of 100`,
    difference !== null && formatDifference(difference),
  );
  return (
    <Column gap="xs" {...getGroupProps(label)}>
      <Row gap="sm">
        <Column fill>
          <Text variant="label">{DOMAIN_LABELS[domain]}</Text>
        </Column>
        {difference !== null && <DifferenceChip difference={difference} isHigherBetter />}
        <Text variant="number">{value}</Text>
      </Row>
      <ProgressBar fraction={value / 100} color={domain} />
    </Column>
  );
}

interface ScoreChangesCardProps {
  caption: string;
  comparisons: readonly ScoreComparison[];
}

/** Renders nothing without `comparisons`. */
export function ScoreChangesCard({ caption, comparisons }: ScoreChangesCardProps): ReactNode {
  if (comparisons.length === 0) return null;
  return (
    <Card>
      <Column gap="none">
        <Text variant="cardTitle">Ability scores</Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
      {comparisons.map((comparison) => (
        <ScoreRow key={comparison.key} comparison={comparison} />
      ))}
      <LinkRow icon={BookOpen} text="How scores work" onPress={() => router.navigate('/sources')} />
    </Card>
  );
}

import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';

import { InputStepButton } from '@/components/abilities/input-step-button';
import { HistoryChart } from '@/components/charts/history-chart';
import { createHistoryPoint } from '@/components/charts/history-series';
import type { ColoredIcon } from '@/components/icons';
import { getChangeIcon } from '@/components/trends/change-icon';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { LinkRow } from '@/components/ui/link-row';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { INDEX_AREA_DEFINITIONS } from '@/lib/content/index-areas';
import { NO_DATA_LABEL } from '@/lib/content/labels';
import type { IndexArea } from '@/lib/content/taxonomy';
import {
  describeArea,
  listAreaTerms,
  listMissingTermSteps,
} from '@/lib/domain/areas/area-breakdown';
import { getScoreAxisRange, getScoreChange } from '@/lib/domain/areas/area-history';
import type { DomainScore } from '@/lib/domain/entities';
import { formatNumber } from '@/lib/domain/format';
import { useAppState, useUser } from '@/lib/state/context';

import { AREA_ICONS } from './area-icons';

interface AreaHistoryCardProps {
  area: IndexArea;
  /** The weekly scores of `area`, oldest first. */
  history: readonly DomainScore[];
}

function getDifferenceIcon(difference: number): ColoredIcon {
  if (difference === 0) return { icon: Equal, color: 'textSecondary' };
  const isImprovement = difference > 0;
  return getChangeIcon({ direction: isImprovement ? 'up' : 'down', isImprovement });
}

export function AreaHistoryCard({ area, history }: AreaHistoryCardProps): ReactNode {
  const user = useUser();
  const today = useAppState((state) => state.today);
  const { label, summary } = INDEX_AREA_DEFINITIONS[area];
  const icon = AREA_ICONS[area];
  const score = user.evaluation.index[area];
  const reason = joinLabel(score === null && NO_DATA_LABEL, describeArea(area, user, today));
  const [missingStep] = listMissingTermSteps(listAreaTerms(area, user));
  const change = getScoreChange(history, today);

  return (
    <Card tint={icon.color}>
      <Column
        {...getGroupProps(
          joinLabel(label, summary, score !== null && `${score} out of 100`, reason, change?.text),
        )}
      >
        <CardHeader
          {...icon}
          title={label}
          subtitle={summary}
          trailing={score !== null && <Text variant="numberLarge">{score}</Text>}
        />
        <Text>{reason}</Text>
        {change && (
          <Row>
            <Chip {...getDifferenceIcon(change.difference)} label={change.text} />
          </Row>
        )}
      </Column>
      {history.length === 0 && missingStep ? (
        <InputStepButton step={missingStep} />
      ) : (
        <HistoryChart
          name={label}
          color={icon.color}
          points={history.map((row) => createHistoryPoint(row.weekStart, row.score))}
          valueRange={getScoreAxisRange(history)}
          formatValue={formatNumber}
          maxGapDays={7}
        />
      )}
      <Divider />
      <LinkRow
        icon={BookOpen}
        text={`What goes into ${label}`}
        onPress={() => router.navigate(`/areas/${area}`)}
      />
    </Card>
  );
}

import type { ReactNode } from 'react';

import type { ColoredIcon } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { NO_DATA_LABEL } from '@/lib/content/labels';

interface ScoreCardProps extends ColoredIcon {
  title: string;
  score: number | null;
  reason: string;
  onPress?: () => void;
}

/** A score from 0 to 100 with its bar and its "why" line. */
export function ScoreCard({
  icon,
  color,
  title,
  score,
  reason,
  onPress,
}: ScoreCardProps): ReactNode {
  return (
    <Card
      label={joinLabel(
        title,
        String(score ?? NO_DATA_LABEL),
        reason,
        score !== null && 'Scored out of 100',
      )}
      onPress={onPress}
    >
      <Row>
        <IconTile icon={icon} color={color} />
        <Column gap="xs" fill>
          <Row spaced gap="xs">
            <Text variant="cardTitle">{title}</Text>
            {score !== null && <Text variant="number">{score}</Text>}
          </Row>
          {score === null ? (
            <Text variant="label" color="textSecondary">
              {NO_DATA_LABEL}
            </Text>
          ) : (
            <ProgressBar fraction={score / 100} color={color} />
          )}
        </Column>
      </Row>
      <Text variant="secondary">{reason}</Text>
    </Card>
  );
}

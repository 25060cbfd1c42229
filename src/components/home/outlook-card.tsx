import type { ReactNode } from 'react';

import { type TimelineNode, TrajectoryTimeline } from '@/components/charts/trajectory-timeline';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { navigateToTab } from '@/components/ui/navigation';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { NO_DATA_LABEL, STATUS_LABELS } from '@/lib/content/labels';
import { formatOutlookHeadline, getOutlook } from '@/lib/domain/explanations/outlook';
import { ESTIMATE_NOTICE, formatAgeLabel } from '@/lib/domain/explanations/trajectory-text';
import { getTrajectoryRows, listDecadeAges } from '@/lib/domain/scoring/trajectory';
import { useAppState, useUser } from '@/lib/state/context';
import { createStylesHook } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

const MAX_LARGE_HEADLINE_LENGTH = 26;

/** The combined status of all goals, with a timeline of their mean score. */
export function OutlookCard(): ReactNode {
  const styles = useStyles();
  const { evaluation } = useUser();
  const canSeeAllDecades = useAppState((state) => state.access.allDecades);
  const outlook = getOutlook(evaluation);

  const allRows = outlook
    ? getTrajectoryRows(outlook.points, evaluation.age, canSeeAllDecades)
    : [evaluation.age, ...listDecadeAges(evaluation.age)].map((age) => ({ age, point: null }));
  const nodes = allRows
    .filter((row, index) => index < 3 || (canSeeAllDecades && row === allRows.at(-1)))
    .map(({ age, point }): TimelineNode => ({
      label: formatAgeLabel(age, evaluation.age),
      state: point?.status ?? (outlook ? 'locked' : 'unknown'),
    }));

  const headline = outlook ? formatOutlookHeadline(outlook) : 'Your path starts here';
  const detail = outlook
    ? joinLabel(
        outlook.status === 'AtRisk' ? 'This week’s action can help' : outlook.detail,
        `${ESTIMATE_NOTICE}.`,
      )
    : `${NO_DATA_LABEL} for an estimate yet.`;
  // A long headline is smaller, so that the priority and the action stay in the viewport.
  const variant = headline.length > MAX_LARGE_HEADLINE_LENGTH ? 'cardTitle' : 'headline';

  return (
    <Card style={styles.card}>
      <TrajectoryTimeline nodes={nodes} />
      <Touchable
        label={joinLabel(headline, detail)}
        onPress={() => navigateToTab('/trajectory')}
        style={styles.text}
      >
        {outlook ? (
          <Text variant={variant}>
            {`${outlook.prefix} `}
            <Text variant={variant} color={outlook.status}>
              {STATUS_LABELS[outlook.status]}
            </Text>
            {` ${outlook.suffix}`}
          </Text>
        ) : (
          <Text variant={variant}>{headline}</Text>
        )}
        <Text variant="secondary">{detail}</Text>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(({ cardPadding }) => ({
  card: { gap: 0, padding: 0 },
  text: { paddingHorizontal: cardPadding, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
}));

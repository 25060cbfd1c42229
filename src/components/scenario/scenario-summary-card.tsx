import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import { summarizeScenario } from '@/lib/domain/scenario/scenario-text';
import type { DomainGain, ScenarioResult } from '@/lib/domain/scenario/simulate-scenario';
import { useUser } from '@/lib/state/context';
import { applyOpacity } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII } from '@/lib/theme/tokens';

import { ScoreChange } from './score-change';

function DomainGainBar({ domain, before, after }: DomainGain): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[domain];
  return (
    <Column gap="xs">
      <Row spaced gap="xs">
        <Text variant="bodyStrong">{DOMAIN_LABELS[domain]}</Text>
        <ScoreChange before={before} after={after} />
      </Row>
      <View style={styles.track}>
        <View style={{ width: `${before}%`, backgroundColor: applyOpacity(color, 0.4) }} />
        <View style={{ width: `${after - before}%`, backgroundColor: color }} />
      </View>
    </Column>
  );
}

/** The headline of a scenario, and the gain in each ability. */
export function ScenarioSummaryCard({ result }: { result: ScenarioResult }): ReactNode {
  const { evaluation, records } = useUser();
  const { title, message } = summarizeScenario(result, evaluation.age, records.profile.units);
  const gainTexts = result.domainGains.map(
    ({ domain, before, after }) => `${DOMAIN_LABELS[domain]} from ${before} to ${after}`,
  );

  return (
    <Card tint="primary" label={joinLabel(title, message, ...gainTexts)}>
      <Column gap="xs">
        <Text variant="headline">{title}</Text>
        <Text variant="label" color="textSecondary">
          {message}
        </Text>
      </Column>
      {result.domainGains.map((gain) => (
        <DomainGainBar key={gain.domain} {...gain} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    height: 12,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.cardBorder,
  },
}));

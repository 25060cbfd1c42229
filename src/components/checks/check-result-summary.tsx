import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { DomainCard } from '@/components/abilities/domain-card';
import { NormComparison } from '@/components/abilities/norm-comparison';
import { METRIC_ICONS } from '@/components/icons';
import { SourceCard } from '@/components/sources/source-card';
import { FallRiskNotice } from '@/components/trajectory/fall-risk-notice';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { Title } from '@/components/ui/title';
import { CHECK_DEFINITIONS } from '@/lib/content/checks';
import { getCheckValue } from '@/lib/domain/checks/check-rules';
import type { CheckResult } from '@/lib/domain/entities';
import { getResultHeadline } from '@/lib/domain/explanations/check-text';
import {
  formatMetricNumber,
  formatMetricValue,
  getMetricUnit,
} from '@/lib/domain/explanations/metric-text';
import { getMetricSourceKey } from '@/lib/domain/scoring/typical-range';
import { useUser } from '@/lib/state/context';

import { CheckChangeCard } from './check-change-card';
import { IndependenceTargetCard } from './independence-target-card';

interface CheckResultSummaryProps {
  result: CheckResult;
  /** The scored result before `result`. */
  previous: CheckResult | undefined;
  isNew: boolean;
}

export function CheckResultSummary({
  result,
  previous,
  isNew,
}: CheckResultSummaryProps): ReactNode {
  const { evaluation, records } = useUser();
  const { sex, units } = records.profile;
  const { type } = result;
  const headline = getResultHeadline(result, { age: evaluation.age, sex });
  if (result.unable) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={headline}
        message="This check has no score, and your exercise will stay gentle. A doctor or physical therapist can help you try it safely."
      />
    );
  }

  const value = getCheckValue(result);
  const numberText = formatMetricNumber(type, value, units);
  const caption = `${getMetricUnit(type, value, units)} ${CHECK_DEFINITIONS[type].resultSuffix}`;

  return (
    <>
      <Column aria-hidden gap="none" centered>
        <Text variant="numberDisplay" color={METRIC_ICONS[type].color}>
          {numberText}
        </Text>
        <Text color="textSecondary" centered>
          {caption}
        </Text>
      </Column>
      <Title centered aria-label={joinLabel(`${numberText} ${caption}`, headline)}>
        {headline}
      </Title>
      <Card>
        <NormComparison metric={type} value={value} />
        {result.valueRight !== null && (
          <Text variant="secondary">{`Left leg: ${formatMetricValue(type, result.value, units)}. Right leg: ${formatMetricValue(type, result.valueRight, units)}.`}</Text>
        )}
      </Card>
      {previous && <CheckChangeCard previous={previous} current={result} isNew={isNew} />}
      <SourceCard sourceKey={getMetricSourceKey(type)} />
      {type === 'chairStand' && <IndependenceTargetCard standCount={value} />}
      {type === 'balance4' && <FallRiskNotice />}
      <DomainCard domain={type === 'chairStand' || type === 'grip' ? 'strength' : 'balance'} />
    </>
  );
}

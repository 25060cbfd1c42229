import Calendar from 'lucide-react-native/icons/calendar';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { LoadingState } from '@/components/ui/loading-state';
import { Notice } from '@/components/ui/notice';
import { OptionCard } from '@/components/ui/option-card';
import { formatPlanPrice, PLAN_LABELS, STORE_NAMES } from '@/lib/domain/billing/billing-text';
import { getYearlySavingPercent, type PlansResult } from '@/lib/domain/billing/subscription';
import type { PlanId } from '@/lib/domain/entities';
import { useServices } from '@/lib/state/context';

interface PlanPickerProps {
  /** Undefined while the plans load. */
  result: PlansResult | undefined;
  selectedPlanId: PlanId | undefined;
  /** Disables the other plan while the selected one is being bought. */
  isLocked: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({
  result,
  selectedPlanId,
  isLocked,
  onSelect,
}: PlanPickerProps): ReactNode {
  const storeName = STORE_NAMES[useServices().billing.storeId];
  if (!result) {
    return (
      <Card>
        <LoadingState message={`Getting prices from ${storeName}`} />
      </Card>
    );
  }
  if (result.status !== 'ok')
    return <Notice icon={Tag} message={`Prices will show here once we reach ${storeName}.`} />;

  const savingPercent = getYearlySavingPercent(result.plans);
  return (
    <Column role="radiogroup" aria-label="Plans" gap="sm">
      {result.plans.map((plan) => {
        const isYearly = plan.id === 'yearly';
        const isSelected = plan.id === selectedPlanId;
        const saving = isYearly && savingPercent > 0 ? `, save ${savingPercent}%` : '';
        return (
          <OptionCard
            key={plan.id}
            role="radio"
            icon={isYearly ? CalendarHeart : Calendar}
            color={isYearly ? 'walking' : 'recovery'}
            title={formatPlanPrice(plan)}
            subtitle={`${PLAN_LABELS[plan.id]}${saving}`}
            isSelected={isSelected}
            disabled={isLocked && !isSelected}
            onPress={() => onSelect(plan.id)}
          />
        );
      })}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { navigateBack } from '@/components/ui/navigation';
import { Text } from '@/components/ui/text';
import { formatPlanPrice } from '@/lib/domain/billing/billing-text';
import type { Plan } from '@/lib/domain/billing/subscription';
import type { BillingRequestState } from '@/lib/state/use-billing-request';
import type { StorePlansState } from '@/lib/state/use-store-plans';
import { createStylesHook } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { OutcomeNotice, PlansFailureNotice } from './billing-notice';

interface PaywallActionsProps {
  plans: StorePlansState;
  selectedPlan: Plan | undefined;
  request: BillingRequestState;
}

/** A purchase starts only with its price on screen. Without a plan, the button loads the plans. */
function getPrimaryAction({ plans, selectedPlan, request }: PaywallActionsProps): {
  label: string;
  onPress: () => void;
} {
  const { outcome, lastRequest, sendRequest } = request;
  if (outcome?.status === 'timeout' && lastRequest)
    return { label: 'Try again', onPress: () => sendRequest(lastRequest) };
  if (selectedPlan) {
    const planId = selectedPlan.id;
    return { label: 'Subscribe', onPress: () => sendRequest({ type: 'purchase', planId }) };
  }
  const hasStoreFailed = plans.result?.status === 'timeout' || plans.result?.status === 'failed';
  return { label: hasStoreFailed ? 'Try again' : 'Subscribe', onPress: plans.reloadPlans };
}

/** The paywall's latest result, its price line, and the buttons to subscribe or leave. */
export function PaywallActions(props: PaywallActionsProps): ReactNode {
  const styles = useStyles();
  const { plans, selectedPlan, request } = props;
  const { outcome, busyType } = request;
  const plansFailure = plans.result?.status === 'ok' ? undefined : plans.result;

  if (outcome?.status === 'pending') {
    return (
      <Column gap="sm">
        <OutcomeNotice outcome={outcome} />
        <Button label="Close" onPress={navigateBack} />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {outcome && <OutcomeNotice outcome={outcome} />}
      {!outcome && plansFailure && <PlansFailureNotice failure={plansFailure} />}
      {selectedPlan && (
        <Text variant="secondary" centered>
          {`${formatPlanPrice(selectedPlan)}. Renews until you cancel.`}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button variant="outline" label="Not now" onPress={navigateBack} style={styles.button} />
        <Button
          {...getPrimaryAction(props)}
          isBusy={busyType === 'purchase'}
          disabled={!plans.result || busyType === 'restore'}
          style={styles.button}
        />
      </View>
    </Column>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  buttons: { flexDirection: isLargeText ? 'column-reverse' : 'row', gap: SPACING.sm },
  button: isLargeText ? {} : { flex: 1 },
}));

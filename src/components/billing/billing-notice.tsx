import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import type { ColoredIcon } from '@/components/icons';
import { Notice } from '@/components/ui/notice';
import { getOutcomeMessage, getPlansFailureMessage } from '@/lib/domain/billing/billing-text';
import type { BillingOutcome, RequestFailure } from '@/lib/domain/billing/subscription';
import { useServices } from '@/lib/state/context';

const DEFAULT_ICON: ColoredIcon = { icon: CircleAlert, color: 'AtRisk' };
const OUTCOME_ICONS: Partial<Record<BillingOutcome['status'], ColoredIcon>> = {
  offline: { icon: WifiOff, color: 'AtRisk' },
  refused: { icon: CreditCard, color: 'AtRisk' },
  timeout: { icon: Clock, color: 'OnTrack' },
  pending: { icon: Hourglass, color: 'OnTrack' },
  nothingToRestore: { icon: Search, color: 'OnTrack' },
};

/** Shows and announces the result of a purchase or restore that did not unlock Pro. */
export function OutcomeNotice({ outcome }: { outcome: BillingOutcome }): ReactNode {
  const text = getOutcomeMessage(outcome, useServices().billing.storeId);
  return (
    text && <Notice isAnnounced {...(OUTCOME_ICONS[outcome.status] ?? DEFAULT_ICON)} {...text} />
  );
}

export function PlansFailureNotice({ failure }: { failure: RequestFailure }): ReactNode {
  const text = getPlansFailureMessage(failure, useServices().billing.storeId);
  return <Notice isAnnounced {...(OUTCOME_ICONS[failure.status] ?? DEFAULT_ICON)} {...text} />;
}

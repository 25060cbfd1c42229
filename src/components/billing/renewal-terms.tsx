import DoorOpen from 'lucide-react-native/icons/door-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { STORE_NAMES } from '@/lib/domain/billing/billing-text';
import { useServices } from '@/lib/state/context';

export function RenewalTerms(): ReactNode {
  const storeName = STORE_NAMES[useServices().billing.storeId];
  return (
    <Section title="How Pro billing works">
      <Card>
        <CardHeader
          icon={RefreshCw}
          color="recovery"
          title="It renews by itself"
          subtitle={`You pay through ${storeName} when you subscribe, then each month or year until you cancel.`}
        />
        <Divider />
        <CardHeader
          icon={DoorOpen}
          color="connection"
          title="Cancel any time"
          subtitle="In Spryway, open Settings, then Subscription. Cancel at least 24 hours before it renews. You keep Pro for the time you paid for."
        />
        <Divider />
        <CardHeader
          icon={ShieldCheck}
          color="walking"
          title="Your data stays yours"
          subtitle="If Pro ends, nothing is deleted and the free plan keeps working."
        />
      </Card>
    </Section>
  );
}

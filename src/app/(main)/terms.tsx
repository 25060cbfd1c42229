import CreditCard from 'lucide-react-native/icons/credit-card';
import Route from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';

import { RenewalTerms } from '@/components/billing/renewal-terms';
import { ListCard } from '@/components/ui/list-card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { STORE_NAMES } from '@/lib/domain/billing/billing-text';
import { useServices } from '@/lib/state/context';

export default function TermsScreen(): ReactNode {
  const storeName = STORE_NAMES[useServices().billing.storeId];
  return (
    <Screen title="Terms of use" subtitle="What you can expect, in plain words.">
      <Section title="Using Spryway">
        <ListCard
          icon={Stethoscope}
          color="strength"
          title="For general wellness"
          subtitle="Spryway is not medical advice or a medical device. See your doctor before starting new exercise, and stop if you feel unwell."
        />
        <ListCard
          icon={Route}
          title="Results are estimates"
          subtitle="Scores and trajectories help you plan. They don’t predict your health or diagnose anything."
        />
        <ListCard
          icon={Smartphone}
          color="mind"
          title="Your data is on your phone"
          subtitle="We have no copy, so we can’t recover it for you. You can save a backup in Settings."
        />
      </Section>
      <RenewalTerms />
      <Section title="Payments">
        <ListCard
          icon={CreditCard}
          color="balance"
          title="Prices and refunds"
          subtitle={`Payments, price changes and refunds go through ${storeName}, and its terms apply too. We never see your card details.`}
        />
      </Section>
    </Screen>
  );
}

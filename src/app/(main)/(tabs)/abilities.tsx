import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Armchair from 'lucide-react-native/icons/armchair';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import type { ReactNode } from 'react';

import { DomainCard } from '@/components/abilities/domain-card';
import { FeatureCard } from '@/components/billing/feature-card';
import { DomainRadialChart } from '@/components/charts/domain-radial-chart';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { TabScreen } from '@/components/ui/tab-screen';
import { TwoPanes } from '@/components/ui/two-panes';
import { DOMAINS } from '@/lib/content/taxonomy';
import { describeStrongestDomain } from '@/lib/domain/explanations/domain-text';
import { useUser } from '@/lib/state/context';

export default function AbilitiesScreen(): ReactNode {
  const { domains } = useUser().evaluation;
  return (
    <TabScreen title="Your abilities" subtitle={describeStrongestDomain(domains)}>
      <TwoPanes
        start={
          <>
            <DomainRadialChart scores={domains} />
            <Button
              variant="tonal"
              icon={Armchair}
              label="Do an ability check"
              onPress={() => router.navigate('/checks')}
            />
          </>
        }
        end={
          <>
            {DOMAINS.map((domain) => (
              <DomainCard key={domain} domain={domain} />
            ))}
            <Section title="Over time">
              <FeatureCard
                feature="index"
                icon={ChartSpline}
                color="primary"
                subtitle="With your history"
                path="/areas"
              />
              <FeatureCard
                feature="healthTrends"
                icon={Activity}
                color="walking"
                subtitle="Steps, sleep and more"
                path="/trends"
              />
            </Section>
          </>
        }
      />
    </TabScreen>
  );
}

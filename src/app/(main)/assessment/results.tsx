import type { ReactNode } from 'react';

import { DomainCard } from '@/components/abilities/domain-card';
import { DomainRadialChart } from '@/components/charts/domain-radial-chart';
import { ActionsSection } from '@/components/home/actions-section';
import { OutlookCard } from '@/components/home/outlook-card';
import { PrioritySection } from '@/components/home/priority-section';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { FallRiskNotice } from '@/components/trajectory/fall-risk-notice';
import { Button } from '@/components/ui/button';
import { navigateHome } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { DOMAINS } from '@/lib/content/taxonomy';
import { describeStrongestDomain } from '@/lib/domain/explanations/domain-text';
import { completeAssessment } from '@/lib/state/commands/settings';
import { useUser } from '@/lib/state/context';
import { useSubmitCommand } from '@/lib/state/use-command';

export default function AssessmentResultsScreen(): ReactNode {
  const { domains } = useUser().evaluation;
  const finishAssessment = useSubmitCommand(completeAssessment, navigateHome);

  return (
    <Screen
      title="Your starting point"
      subtitle={describeStrongestDomain(domains)}
      footer={<Button label="Start my week" onPress={() => finishAssessment()} />}
    >
      <SafetyBanner />
      <DomainRadialChart scores={domains} />
      <OutlookCard />
      <FallRiskNotice />
      <PrioritySection />
      <ActionsSection />
      <Section title="Your abilities">
        {DOMAINS.map((domain) => (
          <DomainCard key={domain} domain={domain} />
        ))}
      </Section>
    </Screen>
  );
}

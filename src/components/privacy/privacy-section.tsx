import type { ReactNode } from 'react';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

import type { PrivacyTopic } from './privacy-topics';

interface PrivacySectionProps {
  title: string;
  topics: readonly PrivacyTopic[];
}

export function PrivacySection({ title, topics }: PrivacySectionProps): ReactNode {
  return (
    <Section title={title}>
      {topics.map(({ text, ...header }) => (
        <Card key={header.title} label={joinLabel(header.title, text)}>
          <CardHeader {...header} />
          <Text color="textSecondary">{text}</Text>
        </Card>
      ))}
    </Section>
  );
}

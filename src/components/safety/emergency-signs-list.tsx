import type { ReactNode } from 'react';

import { SourceLink } from '@/components/sources/source-link';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextList } from '@/components/ui/text-list';
import { EMERGENCY_SIGNS } from '@/lib/content/emergency-signs';
import { SAFETY_TRIGGERS, type SafetyTrigger } from '@/lib/content/taxonomy';

/** Lists every group of emergency signs, with those of `reportedTriggers` first and outlined. */
export function EmergencySignsList({
  reportedTriggers,
}: {
  reportedTriggers: readonly SafetyTrigger[];
}): ReactNode {
  return [...new Set([...reportedTriggers, ...SAFETY_TRIGGERS])].map((trigger) => {
    const { title, signs, sourceKey } = EMERGENCY_SIGNS[trigger];
    return (
      <Card key={trigger} tint={reportedTriggers.includes(trigger) ? 'critical' : undefined}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <TextList items={signs} color="critical" />
        <SourceLink sourceKey={sourceKey} />
      </Card>
    );
  });
}

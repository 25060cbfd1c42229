import type { ReactNode } from 'react';

import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { Title } from '@/components/ui/title';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import type { ProFeature } from '@/lib/content/taxonomy';

import { FEATURE_ICONS } from './feature-icons';
import { LandscapeCard } from './landscape-card';

/** Introduces Spryway Pro with the `feature` that the user asked for. */
export function PaywallHero({ feature = 'allDecades' }: { feature?: ProFeature }): ReactNode {
  const { title, description } = PRO_FEATURE_DESCRIPTIONS[feature];
  return (
    <LandscapeCard>
      <Column gap="none">
        <Title>Spryway Pro</Title>
        <Text color="textSecondary">See further. Plan every week.</Text>
      </Column>
      <Divider />
      <CardHeader {...FEATURE_ICONS[feature]} title={title} subtitle={description} />
    </LandscapeCard>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ColoredIcon } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { ListCard } from '@/components/ui/list-card';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import type { ProFeature } from '@/lib/content/taxonomy';
import { useAppState } from '@/lib/state/context';

import { ProChip } from './pro-chip';

interface FeatureCardProps extends ColoredIcon {
  feature: ProFeature;
  subtitle: string;
  path: string;
}

/** Links to a paid route, and marks it when the user's tier lacks the feature. */
export function FeatureCard({ feature, path, ...cardProps }: FeatureCardProps): ReactNode {
  const isLocked = useAppState((state) => !state.access[feature]);
  const { title } = PRO_FEATURE_DESCRIPTIONS[feature];
  return (
    <ListCard
      {...cardProps}
      title={title}
      label={joinLabel(title, cardProps.subtitle, isLocked && 'Pro feature, locked')}
      trailing={isLocked ? <ProChip /> : undefined}
      onPress={() => router.navigate(path)}
    />
  );
}

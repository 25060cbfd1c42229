import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import type { ProFeature } from '@/lib/content/taxonomy';
import { useAppState } from '@/lib/state/context';

import { UpgradeButton } from './upgrade-button';

/** Wraps a paid route. Without access, `children` are not rendered at all. */
export function ProGate({
  feature,
  children,
}: PropsWithChildren<{ feature: ProFeature }>): ReactNode {
  const hasAccess = useAppState((state) => state.access[feature]);
  if (hasAccess) return children;

  const { title, description } = PRO_FEATURE_DESCRIPTIONS[feature];
  return (
    <Screen footer={<UpgradeButton variant="primary" feature={feature} label="See Spryway Pro" />}>
      <EmptyState
        icon={Lock}
        title={title}
        message={`${description} This is part of Spryway Pro.`}
      />
    </Screen>
  );
}

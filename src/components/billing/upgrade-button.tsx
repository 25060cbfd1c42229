import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { ProFeature } from '@/lib/content/taxonomy';

import { navigateToPaywall } from './paywall-navigation';

interface UpgradeButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  feature: ProFeature;
}

/** Opens the paywall over the current screen, to which a purchase returns. */
export function UpgradeButton({
  feature,
  label,
  variant = 'tonal',
}: UpgradeButtonProps): ReactNode {
  return (
    <Button
      variant={variant}
      icon={Lock}
      label={label}
      accessibilityHint="Opens Spryway Pro"
      onPress={() => navigateToPaywall(feature)}
    />
  );
}

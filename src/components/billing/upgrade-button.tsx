import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { ProFeature } from '@/lib/content/taxonomy';

interface UpgradeButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  feature: ProFeature;
}

export function navigateToPaywall(feature: ProFeature): void {
  router.navigate(`/paywall?feature=${feature}&origin=feature`);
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

import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useRuntime } from '@/lib/state/context';
import { setErrorMessage } from '@/lib/state/runtime';

export function HealthSettingsButton({
  label = 'Open system settings',
}: {
  label?: string;
}): ReactNode {
  const runtime = useRuntime();
  const { health } = runtime.services;
  const { mutate: openSettings } = useMutation({
    mutationFn: () => health.openSettings(),
    onError: () =>
      setErrorMessage(
        runtime,
        `We couldn’t open ${health.storeName}. Look for it in your phone’s Settings.`,
      ),
  });
  return <Button variant="outline" icon={ExternalLink} label={label} onPress={openSettings} />;
}

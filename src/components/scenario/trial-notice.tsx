import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAppState } from '@/lib/state/context';

/** Tells a free user whether their free try is left, and reopens its result. */
export function TrialNotice(): ReactNode {
  const isPro = useAppState((state) => state.isPro);
  const hasAccess = useAppState((state) => state.access.scenario);
  const hasResult = useAppState((state) => state.settings.trialScenarioKeys !== null);
  if (isPro) return null;
  if (hasAccess)
    return (
      <Notice
        icon={Sparkles}
        title="Your first scenario is free"
        message="You can come back to its result."
      />
    );

  return (
    <Notice
      icon={Sparkles}
      title="You have used your free try"
      message="More scenarios are part of Spryway Pro."
    >
      {hasResult && (
        <Button
          variant="outline"
          label="Open your free result"
          onPress={() => router.navigate('/scenario/result')}
        />
      )}
    </Notice>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CheckRunner } from '@/components/checks/check-runner';
import { METRIC_ICONS } from '@/components/icons';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { CHECK_LABELS } from '@/lib/content/labels';
import { CHECK_TYPES } from '@/lib/content/taxonomy';
import { isOneOf } from '@/lib/domain/collections';
import { INPUT_STEP_LABELS } from '@/lib/domain/input-steps';
import { getCheckRestriction } from '@/lib/domain/safety/eligibility';
import { useUser } from '@/lib/state/context';

export default function CheckScreen(): ReactNode {
  const { type, flow = 'check' } = useLocalSearchParams<{ type: string; flow?: string }>();
  const { records, safety } = useUser();
  if (!isOneOf(CHECK_TYPES, type)) return <NotFoundScreen />;

  switch (getCheckRestriction(type, records, safety)) {
    case null:
      return (
        <CheckRunner
          key={type}
          type={type}
          onSaved={() => router.replace(`/checks/${type}/result?flow=${flow}`)}
        />
      );
    case 'needsTandemStage':
      return (
        <Screen
          footer={
            <Button
              label={INPUT_STEP_LABELS.balance4}
              onPress={() => router.replace('/checks/balance4')}
            />
          }
        >
          <EmptyState
            {...METRIC_ICONS.balance4}
            title="Let’s build up to this one"
            message="To keep you safe, the single-leg stand opens once you hold 3 stages of the balance check."
          />
        </Screen>
      );
    default:
      return (
        <Screen title={CHECK_LABELS[type]} subtitle="This check is closed for now.">
          <SafetyBanner />
        </Screen>
      );
  }
}

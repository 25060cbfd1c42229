import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NextStepButton } from '@/components/assessment/next-step-button';
import { CheckHistory } from '@/components/checks/check-history';
import { CheckResultSummary } from '@/components/checks/check-result-summary';
import { METRIC_ICONS } from '@/components/icons';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/screen';
import { CHECK_TYPES, type CheckType } from '@/lib/content/taxonomy';
import { listLatestCheckResults } from '@/lib/db/repositories/check-results';
import { isOneOf } from '@/lib/domain/collections';
import { INPUT_STEP_LABELS } from '@/lib/domain/input-steps';
import { useHistoryQuery } from '@/lib/state/use-history-query';

/** `flow` is set when the user arrives from saving a result: "check" or "assessment". */
function CheckResults({ type, flow }: { type: CheckType; flow: string | undefined }): ReactNode {
  const results = useHistoryQuery(['checkResults', type], (database) =>
    listLatestCheckResults(database, type),
  );
  const [latest, ...earlier] = results;

  if (!latest) {
    return (
      <Screen
        footer={
          <Button
            label={INPUT_STEP_LABELS[type]}
            onPress={() => router.replace(`/checks/${type}`)}
          />
        }
      >
        <EmptyState
          {...METRIC_ICONS[type]}
          title="No results yet"
          message="It takes a couple of minutes, and we guide you through it."
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        flow === 'assessment' ? (
          <NextStepButton method="replace" />
        ) : (
          <Button label="Done" onPress={navigateBack} />
        )
      }
    >
      <CheckResultSummary
        result={latest}
        previous={earlier.find(({ unable }) => !unable)}
        isNew={flow !== undefined}
      />
      <CheckHistory type={type} results={results} />
    </Screen>
  );
}

export default function CheckResultScreen(): ReactNode {
  const { type, flow } = useLocalSearchParams<{ type: string; flow?: string }>();
  return isOneOf(CHECK_TYPES, type) ? <CheckResults type={type} flow={flow} /> : <NotFoundScreen />;
}

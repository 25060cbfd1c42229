import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useRef, useState } from 'react';

import { METRIC_ICONS } from '@/components/icons';
import { SafetyQuestions, UNANSWERED_SAFETY_MESSAGE } from '@/components/safety/safety-questions';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { type AnswerInputProps, NumberOptions } from '@/components/ui/number-options';
import { Screen } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useSystemBack } from '@/components/ui/use-system-back';
import { CHECK_IN_QUESTIONS } from '@/lib/content/check-in-questions';
import { CHECK_IN_METRICS, type CheckInMetric } from '@/lib/content/taxonomy';
import { findCurrentCheckIn } from '@/lib/domain/check-in';
import { createRecord } from '@/lib/domain/collections';
import type { CheckInAnswers } from '@/lib/domain/entities';
import { completeSafetyAnswers } from '@/lib/domain/safety/safety-answers';
import { saveCheckIn } from '@/lib/state/commands/check-in';
import { useUser } from '@/lib/state/context';
import { useSubmitCommand } from '@/lib/state/use-command';

import { RatingInput } from './rating-input';

const WEEKLY_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7];
const STEP_COUNT = CHECK_IN_METRICS.length + 1;

function AnswerCard({
  metric,
  ...props
}: Pick<AnswerInputProps, 'value' | 'onChange'> & { metric: CheckInMetric }): ReactNode {
  const { title, ratingLabels } = CHECK_IN_QUESTIONS[metric];
  const inputProps = { ...props, label: title, color: METRIC_ICONS[metric].color };
  return (
    <Card>
      {ratingLabels ? (
        <RatingInput {...inputProps} ratingLabels={ratingLabels} />
      ) : (
        <NumberOptions {...inputProps} options={WEEKLY_COUNTS} />
      )}
    </Card>
  );
}

/** One question a screen, then the safety questions. `onSaved` is told of a new safety "yes". */
export function CheckInForm({
  onSaved,
}: {
  onSaved: (hasSafetyEvent: boolean) => void;
}): ReactNode {
  const user = useUser();
  const [initialAnswers] = useState<Partial<CheckInAnswers>>(() => findCurrentCheckIn(user) ?? {});
  const [answers, setAnswers] = useState(initialAnswers);
  const [stepIndex, setStepIndex] = useState(0);
  const [error, setError] = useState<string | null>(null);
  const isSavedRef = useRef(false);
  const submit = useSubmitCommand(saveCheckIn, (hasSafetyEvent) => {
    isSavedRef.current = true;
    onSaved(hasSafetyEvent);
  });
  const metric = CHECK_IN_METRICS[stepIndex];

  function showStep(index: number): void {
    setError(null);
    setStepIndex(index);
  }

  function changeAnswers(changes: Partial<CheckInAnswers>): void {
    setError(null);
    setAnswers({ ...answers, ...changes });
  }

  function submitStep(): void {
    if (metric) {
      if (answers[metric] === undefined) setError('Choose an answer to continue.');
      else showStep(stepIndex + 1);
      return;
    }
    const safetyAnswers = completeSafetyAnswers(answers);
    if (safetyAnswers)
      submit({ ...createRecord(CHECK_IN_METRICS, (key) => answers[key] ?? NaN), ...safetyAnswers });
    else setError(UNANSWERED_SAFETY_MESSAGE);
  }

  const showPreviousStep = stepIndex > 0 ? () => showStep(stepIndex - 1) : undefined;
  useSystemBack(showPreviousStep);

  const safetyHint =
    user.safety.recentEvents.length > 0
      ? ' Leave out anything you have already told us about.'
      : '';
  const heading = metric
    ? {
        ...METRIC_ICONS[metric],
        title: CHECK_IN_QUESTIONS[metric].title,
        subtitle: CHECK_IN_QUESTIONS[metric].hint,
      }
    : {
        icon: ShieldCheck,
        title: 'Last, your safety',
        subtitle: `Think about the last 7 days.${safetyHint}`,
      };

  return (
    <>
      <Screen
        key={stepIndex}
        {...heading}
        step={{ number: stepIndex + 1, count: STEP_COUNT }}
        onBack={showPreviousStep}
        footer={
          <>
            <ErrorText message={error} />
            <Button label={metric ? 'Next' : 'Save check-in'} onPress={submitStep} />
          </>
        }
      >
        {metric ? (
          <AnswerCard
            metric={metric}
            value={answers[metric]}
            onChange={(value) => changeAnswers({ [metric]: value })}
          />
        ) : (
          <SafetyQuestions answers={answers} onChange={changeAnswers} />
        )}
      </Screen>
      <UnsavedChangesGuard hasChanges={answers !== initialAnswers} isSavedRef={isSavedRef} />
    </>
  );
}

import { type ReactNode, useState } from 'react';

import { METRIC_ICONS } from '@/components/icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { NumberOptions } from '@/components/ui/number-options';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { type CheckType, UNIT_SYSTEMS } from '@/lib/content/taxonomy';
import { parseCheckEntry } from '@/lib/domain/checks/check-entry';
import { WEIGHT_UNIT_LABELS } from '@/lib/domain/units';
import { useUser } from '@/lib/state/context';

import type { RunnerStepProps } from './runner-step-props';
import { StopButton } from './stop-button';

const ENTRY_FORMS: Record<CheckType, { title: string; subtitle: string; fieldLabels: string[] }> = {
  chairStand: {
    title: 'How many stands did you do?',
    subtitle: 'If you were over halfway up when time ran out, count that one too.',
    fieldLabels: ['Number of stands'],
  },
  balance4: {
    title: 'How many stages did you hold?',
    subtitle: 'Count the stages you held for the full 10 seconds.',
    fieldLabels: ['Stages held'],
  },
  singleLeg: {
    title: 'Check your times',
    subtitle: 'If it took a moment to reach the button, take that time off.',
    fieldLabels: ['Left leg (seconds)', 'Right leg (seconds)'],
  },
  grip: {
    title: 'What was your best squeeze?',
    subtitle: 'Enter the highest number from either hand, and the unit your meter shows.',
    fieldLabels: ['Grip strength'],
  },
};
const STAGE_COUNTS = [0, 1, 2, 3, 4];
const GRIP_UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({
  value,
  label: WEIGHT_UNIT_LABELS[value],
}));

export function EntryStep({
  state: { type, measuredValues },
  dispatch,
  navigationBar,
  onSave,
}: RunnerStepProps): ReactNode {
  const { fieldLabels, ...heading } = ENTRY_FORMS[type];
  const [gripUnits, setGripUnits] = useState(useUser().records.profile.units);
  const [texts, setTexts] = useState<Record<string, string>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const fields = fieldLabels.map((label, index) => {
    const text = texts[label] ?? String(measuredValues[index] ?? '');
    return { label, text, result: parseCheckEntry(type, text, gripUnits) };
  });

  function submitEntry(): void {
    const values = fields.flatMap(({ result }) => (result.ok ? [result.value] : []));
    const [value, valueRight] = values;
    if (value !== undefined && values.length === fields.length) onSave({ type, value, valueRight });
    else setShowsErrors(true);
  }

  return (
    <Screen
      {...navigationBar}
      {...heading}
      {...METRIC_ICONS[type]}
      footer={<Button label="Save result" onPress={submitEntry} />}
    >
      {fields.map(({ label, text, result }) => (
        <Card key={label}>
          {type === 'balance4' ? (
            <>
              <NumberOptions
                label={label}
                color="balance"
                options={STAGE_COUNTS}
                value={result.ok ? result.value : undefined}
                onChange={(count) => setTexts({ [label]: String(count) })}
              />
              {showsErrors && !result.ok && <ErrorText message="Choose a number from 0 to 4." />}
            </>
          ) : (
            <TextField
              label={label}
              inputMode={type === 'chairStand' ? 'numeric' : 'decimal'}
              value={text}
              error={showsErrors && !result.ok ? result.message : null}
              onChangeText={(nextText) => setTexts({ ...texts, [label]: nextText })}
            />
          )}
          {type === 'grip' && (
            <SegmentedControl
              label="Unit"
              options={GRIP_UNIT_OPTIONS}
              value={gripUnits}
              onChange={setGripUnits}
            />
          )}
        </Card>
      ))}
      <StopButton dispatch={dispatch} />
    </Screen>
  );
}

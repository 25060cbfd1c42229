import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Stepper } from '@/components/ui/stepper';
import type { TimePickerProps } from '@/lib/services/reminders/time-picker';

/** Replaces the phone's time picker, which has no browser implementation. */
export function FakeTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  return (
    <Card>
      <Stepper
        label="Hour"
        valueName="hour"
        value={value.hour}
        range={{ min: 0, max: 23 }}
        onChange={(hour) => onChange({ ...value, hour })}
      />
      <Stepper
        label="Minute"
        valueName="minute"
        value={value.minute}
        range={{ min: 0, max: 59 }}
        onChange={(minute) => onChange({ ...value, minute })}
      />
    </Card>
  );
}

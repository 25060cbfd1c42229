import type { ComponentType } from 'react';

import type { TimeOfDay } from './reminder-service';

export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  /** Called when a picker that is a dialog closes. An inline picker never calls it. */
  onClose: () => void;
}

/** The phone's time picker, open while it is mounted. */
export type TimePickerComponent = ComponentType<TimePickerProps>;

/** Returns the time on a fixed date, because a daylight saving day lacks one hour. */
export function createDateAtTime({ hour, minute }: TimeOfDay): Date {
  return new Date(2026, 0, 15, hour, minute);
}

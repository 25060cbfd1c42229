import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ignoreRejection } from '@/lib/services/ignore-rejection';
import { useTheme } from '@/lib/theme/theme';

import type { TimeOfDay } from './reminder-service';
import { createDateAtTime, type TimePickerProps } from './time-picker';

function getTimeOfDay(date: Date): TimeOfDay {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

export function InlineTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel="Reminder time"
      value={createDateAtTime(value)}
      textColor={colors.textPrimary}
      themeVariant={colors.isDark ? 'dark' : 'light'}
      onValueChange={(_, date) => onChange(getTimeOfDay(date))}
      style={styles.spinner}
    />
  );
}

export function DialogTimePicker({ value, onChange, onClose }: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: createDateAtTime(value),
      onValueChange: (_, date) => {
        onChange(getTimeOfDay(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => ignoreRejection(DateTimePickerAndroid.dismiss('time'));
  }, []);
  return null;
}

export const NativeTimePicker = Platform.OS === 'android' ? DialogTimePicker : InlineTimePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });

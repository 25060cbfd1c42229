import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Touchable } from '@/components/ui/touchable';
import type { ReminderSchedule } from '@/lib/domain/entities';
import { createStylesHook } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { formatReminderSchedule } from './reminder-text';

interface ReminderSwitchProps {
  /** Null when the reminder is off. */
  schedule: ReminderSchedule | null;
  onToggle: () => void;
}

/** A switch whose touch target is the whole card. */
export function ReminderSwitch({ schedule, onToggle }: ReminderSwitchProps): ReactNode {
  const styles = useStyles();
  const isOn = schedule !== null;
  const scheduleText = schedule && formatReminderSchedule(schedule);

  return (
    <Touchable
      role="switch"
      label={joinLabel('Remind me', scheduleText)}
      aria-checked={isOn}
      onPress={onToggle}
    >
      <Card tint={isOn ? 'primary' : undefined}>
        <CardHeader
          icon={isOn ? BellRing : BellOff}
          color={isOn ? 'primary' : 'textSecondary'}
          title="Remind me"
          subtitle={scheduleText ?? 'Off'}
          trailing={
            <View style={[styles.track, isOn && styles.trackOn]}>
              <View style={styles.thumb} />
            </View>
          }
        />
      </Card>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 54,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.textOnPrimary },
}));

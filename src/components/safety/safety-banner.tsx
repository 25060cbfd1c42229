import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { SAFETY_TRIGGER_LABELS } from '@/lib/content/labels';
import type { SafetyPause } from '@/lib/domain/entities';
import { formatList } from '@/lib/domain/format';
import { clearSafetyPause } from '@/lib/state/commands/safety';
import { useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';
import { createStylesHook } from '@/lib/theme/theme';

import { EndPauseSheet } from './end-pause-sheet';

function PauseCard({ events }: { events: readonly SafetyPause[] }): ReactNode {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const triggerLabels = [...new Set(events.map(({ trigger }) => SAFETY_TRIGGER_LABELS[trigger]))];

  return (
    <Card tint="critical" style={styles.pauseCard}>
      <Row>
        <Icon icon={ShieldAlert} color="critical" size={30} />
        <Text role="heading" variant="headline">
          Exercise is paused
        </Text>
      </Row>
      <Text>{`You told us about ${formatList(triggerLabels)}. Please talk to your doctor before you exercise again.`}</Text>
      <Button
        variant="critical"
        icon={Phone}
        label="When to get help right away"
        onPress={() => router.navigate('/safety/emergency')}
      />
      <Button variant="outline" label="End the pause" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <EndPauseSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

function DoctorConfirmationCard(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clearPause = useCommand(clearSafetyPause);
  return (
    <Notice
      icon={Stethoscope}
      color="critical"
      title="Please see a doctor"
      message="After chest pain or fainting, checks and harder exercise stay closed until you have spoken to one."
    >
      <Button
        variant="outline"
        label="I have spoken to a doctor"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title="Did your doctor say you can exercise?"
          message="If so, the checks open again."
          confirmLabel="Yes, they did"
          cancelLabel="Not yet"
          onConfirm={() => clearPause('spokeToDoctor')}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </Notice>
  );
}

/** Shows the strictest safety state that applies: the pause, a pending doctor visit or the return. */
export function SafetyBanner(): ReactNode {
  const { safety } = useUser();
  if (safety.isPaused) return <PauseCard events={safety.activeEvents} />;
  if (safety.needsDoctorConfirmation) return <DoctorConfirmationCard />;
  if (!safety.isReturningGradually) return null;
  return (
    <Notice
      icon={Sprout}
      color="Strong"
      title="Easing back in"
      message="For 2 weeks after a pause, we only suggest seated or supported exercise."
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pauseCard: { borderWidth: 2, borderColor: colors.critical },
}));

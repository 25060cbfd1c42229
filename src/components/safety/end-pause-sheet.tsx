import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { PAUSE_CLEAR_REASONS, type PauseClearReason } from '@/lib/domain/entities';
import { clearSafetyPause } from '@/lib/state/commands/safety';
import { useUser } from '@/lib/state/context';
import { useSubmitCommand } from '@/lib/state/use-command';

const REASON_TITLES: Record<PauseClearReason, string> = {
  spokeToDoctor: 'I have spoken to a doctor',
  feelWell: 'I feel well again',
  mistake: 'I chose that by mistake',
};
const GRADUAL_RETURN_TEXT = 'Exercise restarts gently for 2 weeks.';

export function EndPauseSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { needsDoctorConfirmation } = useUser().safety;
  const [selectedReason, setSelectedReason] = useState<PauseClearReason | null>(null);
  const clearPause = useSubmitCommand(clearSafetyPause, onClose);
  const subtitles: Record<PauseClearReason, string> = {
    spokeToDoctor: GRADUAL_RETURN_TEXT,
    feelWell: needsDoctorConfirmation
      ? 'Checks and harder exercise stay closed until you speak to a doctor.'
      : GRADUAL_RETURN_TEXT,
    mistake: 'Your latest report is removed.',
  };

  return (
    <Sheet title="End the pause?" onClose={onClose}>
      <Column role="radiogroup" aria-label="Reason" gap="sm">
        {PAUSE_CLEAR_REASONS.map((reason) => (
          <OptionCard
            key={reason}
            role="radio"
            title={REASON_TITLES[reason]}
            subtitle={subtitles[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
      <Button
        label="Confirm"
        disabled={!selectedReason}
        onPress={() => {
          if (selectedReason) clearPause(selectedReason);
        }}
      />
    </Sheet>
  );
}

import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { OptionCard } from '@/components/ui/option-card';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type ActionDefinition, isExercise } from '@/lib/content/actions/action-definition';
import { type Joint, JOINTS } from '@/lib/content/taxonomy';
import { DECLINED_ACTION_EXCLUSION_WEEKS } from '@/lib/domain/actions/action-history';
import { DECLINE_REASONS, type DeclineReason } from '@/lib/domain/entities';
import { capitalizeText } from '@/lib/domain/format';
import { declineAction } from '@/lib/state/commands/actions';
import { useSubmitCommand } from '@/lib/state/use-command';

const REASON_LABELS: Record<DeclineReason, string> = {
  tooHard: 'Too hard',
  tooEasy: 'Too easy',
  pain: 'It hurts',
  noTime: 'No time or equipment',
  notInterested: 'I’d like something else',
};

const JOINT_OPTIONS: SegmentOption<Joint | null>[] = [
  ...JOINTS.map((joint) => ({ value: joint, label: capitalizeText(joint) })),
  { value: null, label: 'Somewhere else' },
];

interface DeclineSheetProps {
  action: ActionDefinition;
  onDeclined: (replacementKey: string | null) => void;
  onClose: () => void;
}

export function DeclineSheet({ action, onDeclined, onClose }: DeclineSheetProps): ReactNode {
  const [selectedReason, setSelectedReason] = useState<DeclineReason>();
  const [joint, setJoint] = useState<Joint | null>();
  const decline = useSubmitCommand(declineAction, onDeclined);
  const isPain = selectedReason === 'pain';

  return (
    <Sheet title="Why isn’t it for you?" onClose={onClose}>
      <Column role="radiogroup" aria-label="Reason" gap="sm">
        {DECLINE_REASONS.filter((reason) => reason !== 'pain' || isExercise(action)).map(
          (reason) => (
            <OptionCard
              key={reason}
              role="radio"
              title={REASON_LABELS[reason]}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          ),
        )}
      </Column>
      {isPain && (
        <>
          <Text role="heading" variant="cardTitle">
            Where does it hurt?
          </Text>
          <SegmentedControl
            label="Where it hurts"
            options={JOINT_OPTIONS}
            value={joint}
            onChange={setJoint}
          />
        </>
      )}
      <Text variant="secondary">
        {isPain && joint
          ? `We’ll leave out moves that strain your ${joint} until you change this in Settings.`
          : `We won’t suggest this again for ${DECLINED_ACTION_EXCLUSION_WEEKS} weeks.`}
        {isPain && ' If the pain lasts, tell your doctor.'}
      </Text>
      <Button
        label="Swap it"
        disabled={!selectedReason || (isPain && joint === undefined)}
        onPress={() => {
          if (selectedReason) decline(action.key, selectedReason, isPain ? joint : null);
        }}
      />
    </Sheet>
  );
}

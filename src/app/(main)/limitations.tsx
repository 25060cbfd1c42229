import Bandage from 'lucide-react-native/icons/bandage';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/navigation';
import { OptionCard } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import { LIMITATION_LABELS } from '@/lib/content/labels';
import { LIMITATIONS } from '@/lib/content/taxonomy';
import { toggleItem } from '@/lib/domain/collections';
import { saveLimitations } from '@/lib/state/commands/settings';
import { useAppState } from '@/lib/state/context';
import { useSubmitCommand } from '@/lib/state/use-command';

export default function LimitationsScreen(): ReactNode {
  const savedLimitations = useAppState((state) => state.settings.limitations);
  const [limitations, setLimitations] = useState(savedLimitations ?? []);
  const submit = useSubmitCommand(saveLimitations, navigateBack);

  return (
    <Screen
      icon={Bandage}
      title="Does any of this apply to you?"
      subtitle="We leave out exercises that may not suit you."
      footer={
        <Button
          label={limitations.length > 0 ? 'Save' : 'None of these'}
          onPress={() => submit(limitations)}
        />
      }
    >
      {LIMITATIONS.map((limitation) => (
        <OptionCard
          key={limitation}
          role="checkbox"
          title={LIMITATION_LABELS[limitation]}
          isSelected={limitations.includes(limitation)}
          onPress={() => setLimitations(toggleItem(limitations, limitation))}
        />
      ))}
    </Screen>
  );
}

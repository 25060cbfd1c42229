import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { hasPersistentLowMood } from '@/lib/domain/safety/low-mood';
import { useUser } from '@/lib/state/context';

import { CallButton } from './call-button';

export function LowMoodCard(): ReactNode {
  if (!hasPersistentLowMood(useUser().records.checkIns)) return null;
  return (
    <Notice
      icon={HeartHandshake}
      color="mind"
      title="You don’t have to face this alone"
      message="Your mood was low in your last two check-ins. Talking to your doctor or someone you trust can help. If you have thoughts of hurting yourself, call now."
    >
      <CallButton line="crisis" />
    </Notice>
  );
}

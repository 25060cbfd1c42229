import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';

export function ReadOnlyNotice(): ReactNode {
  return (
    <Notice
      icon={ShieldCheck}
      message="Spryway only reads. It never changes your health data, and nothing leaves this phone."
    />
  );
}

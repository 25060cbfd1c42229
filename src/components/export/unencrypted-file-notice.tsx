import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';

export function UnencryptedFileNotice(): ReactNode {
  return (
    <Notice
      icon={LockOpen}
      title="Keep the file private"
      message="It holds your health data and is not encrypted. Anyone who has the file can read it."
    />
  );
}

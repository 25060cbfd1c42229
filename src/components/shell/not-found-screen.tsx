import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { navigateHome } from '@/components/ui/navigation';
import { ScreenFrame } from '@/components/ui/screen-frame';

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenFrame footer={<Button label="Go to Home" onPress={navigateHome} />}>
      <EmptyState
        icon={Signpost}
        title="We can’t find that page"
        message="The link may be old or mistyped."
      />
    </ScreenFrame>
  );
}

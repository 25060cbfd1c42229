import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

export function UnableButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="text" label="I can’t do this safely" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet
          title="Skip this check?"
          message="That’s a wise choice if you’re unsure. We won’t score it, and we’ll suggest gentler exercise until you try it again."
          confirmLabel="Skip it for now"
          onConfirm={onConfirm}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { deleteAllData } from '@/lib/state/commands/delete-all-data';
import { useCommand } from '@/lib/state/use-command';

export function DeleteDataButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteData = useCommand(deleteAllData);
  return (
    <>
      <Button
        variant="criticalText"
        icon={Trash2}
        label="Delete all data"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          isDestructive
          title="Delete all your data?"
          message="Your profile, goals, results and history will be erased from this phone. This can’t be undone. A subscription continues until you cancel it in the store."
          confirmLabel="Delete everything"
          cancelLabel="Keep my data"
          onConfirm={() => deleteData()}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

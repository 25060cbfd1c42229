import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import type { GeneratedFile } from '@/lib/services/files/file-service';

import type { FileSharing } from './use-file-sharing';

interface ShareButtonProps extends Pick<ButtonProps, 'label' | 'disabled'> {
  sharing: FileSharing;
  createFile: () => Promise<GeneratedFile>;
}

/** Creates and shares a file, and shows a failure above itself. */
export function ShareButton({ sharing, createFile, ...buttonProps }: ShareButtonProps): ReactNode {
  return (
    <>
      <ErrorText message={sharing.errorMessage} />
      <Button
        {...buttonProps}
        icon={Share}
        isBusy={sharing.isCreating}
        onPress={() => sharing.shareFile(createFile)}
      />
    </>
  );
}

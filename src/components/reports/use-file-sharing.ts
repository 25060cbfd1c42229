import { useMutation } from '@tanstack/react-query';

import type { GeneratedFile } from '@/lib/services/files/file-service';
import { useServices } from '@/lib/state/context';

export interface FileSharing {
  /** Runs `createFile`, then opens the share sheet with its result. */
  shareFile: (createFile: () => Promise<GeneratedFile>) => void;
  /** False once the share sheet is requested, so a sheet that never answers blocks nothing. */
  isCreating: boolean;
  errorMessage: string | null;
}

const SHARE_ERROR_MESSAGE = 'The share options didn’t open. Please try again.';

export function useFileSharing(creationErrorMessage: string): FileSharing {
  const { files } = useServices();
  const sharing = useMutation({ mutationFn: (file: GeneratedFile) => files.shareFile(file) });
  const creation = useMutation({
    mutationFn: (createFile: () => Promise<GeneratedFile>) => createFile(),
    onMutate: () => sharing.reset(),
    onSuccess: (file) => sharing.mutate(file),
  });
  const sharingErrorMessage = sharing.isError ? SHARE_ERROR_MESSAGE : null;
  return {
    shareFile: creation.mutate,
    isCreating: creation.isPending,
    errorMessage: creation.isError ? creationErrorMessage : sharingErrorMessage,
  };
}

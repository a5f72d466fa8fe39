import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { toFileName } from '@/src/domain/fileName';
import { useServices } from '@/src/services';

export interface TextFile {
  /** Shown in the share sheet and used as the file's base name. */
  title: string;
  extension: string;
  mimeType: string;
  text: string;
}

export function useShareText(): UseMutationResult<void, Error, { title: string; message: string }> {
  const { sharing } = useServices();
  return useMutation({ mutationFn: (content) => sharing.shareText(content) });
}

/** Writes a temporary file and opens the share sheet with it. */
export function useShareTextFile(): UseMutationResult<void, Error, TextFile> {
  const { files, sharing } = useServices();
  return useMutation({
    mutationFn: async ({ title, extension, mimeType, text }) => {
      const name = toFileName(title, extension);
      const { uri } = await files.writeText({ directory: 'temporary', name }, text);
      await sharing.shareFile({ uri, mimeType, title });
    },
  });
}

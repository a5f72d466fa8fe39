import { usePickFile } from '@/src/hooks/backupImport';

import { useAppNavigation } from '../../navigation/types';

/** Returns a function that picks a backup, plan or tank file and opens its preview. */
export function useOpenImport(): () => void {
  const navigation = useAppNavigation();
  const pickFile = usePickFile();
  return () => {
    if (pickFile.isPending) return;
    pickFile.mutate(undefined, {
      onSuccess: (pickedFile) => pickedFile && navigation.navigate('Import', { pickedFile }),
    });
  };
}

import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/src/services';

const REMINDER_PERMISSION_KEY = ['reminderPermission'];

/** Undefined until known. Checked again on returning from the system settings. */
export function useHasReminderPermission(): boolean | undefined {
  const { reminders } = useServices();
  return useQuery({
    queryKey: REMINDER_PERMISSION_KEY,
    queryFn: () => reminders.hasPermission(),
    staleTime: 0,
  }).data;
}

export function useRequestReminderPermission(): UseMutationResult<boolean, Error, void> {
  const { reminders } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => reminders.requestPermission(),
    onSuccess: (isGranted) => queryClient.setQueryData(REMINDER_PERMISSION_KEY, isGranted),
  });
}

import { useVersionCheck } from '@/src/hooks/catalogVersion';

import { usePictureTasks } from './bulls/usePictureTasks';
import { usePushTasks } from './more/usePushTasks';
import { usePlannerTasks } from './planner/usePlannerTasks';
import { useRestoreRequest } from './recovery/useRestoreRequest';
import { useTankTasks } from './tanks/useTankTasks';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function BackgroundTasks(): null {
  useVersionCheck();
  usePictureTasks();
  usePlannerTasks();
  useTankTasks();
  usePushTasks();
  useRestoreRequest();
  return null;
}

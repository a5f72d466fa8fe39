import { useVersionCheck } from '@/src/hooks/catalogVersion';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function BackgroundTasks(): null {
  useVersionCheck();
  return null;
}

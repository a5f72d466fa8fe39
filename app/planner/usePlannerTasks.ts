export function usePlannerTasks(): void {}

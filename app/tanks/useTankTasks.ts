export function useTankTasks(): void {}

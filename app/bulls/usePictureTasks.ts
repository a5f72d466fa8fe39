export function usePictureTasks(): void {}

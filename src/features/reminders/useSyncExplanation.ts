export function useSyncExplanation(): void {}

export function useAlertTaps(): void {}

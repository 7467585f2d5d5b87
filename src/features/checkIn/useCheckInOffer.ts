export function useCheckInOffer(): void {}

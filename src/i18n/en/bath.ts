export const bath = {} as const;

export const ramble = {} as const;

export const focus = {
  thanks: 'You gave it some time. That counts.',
} as const;

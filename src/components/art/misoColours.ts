export const misoColours = {
  fur: '#c08f5f',
  shade: '#a97849',
  tips: '#8a5f3b',
  innerEar: '#6b4629',
  cheek: '#e8b083',
  ink: '#3d2817',
} as const;

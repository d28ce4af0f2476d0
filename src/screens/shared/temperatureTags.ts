export const TEMPERATURE_TAGS = {
  hot: { icon: 'flame-outline', tone: 'danger' },
  cold: { icon: 'snow-outline', tone: 'success' },
} as const;

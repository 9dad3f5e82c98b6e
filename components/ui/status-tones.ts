export const STATUS_FILL_CLASSES = {
  info: 'bg-info-fill',
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  danger: 'bg-danger-fill',
} as const;

export type StatusTone = keyof typeof STATUS_FILL_CLASSES;

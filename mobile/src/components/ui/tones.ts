export const STATUS_TONES = {
  neutral: {ground: 'bg-sunken', text: 'muted'},
  accent: {ground: 'bg-accent-soft', text: 'accent'},
  success: {ground: 'bg-success-soft', text: 'success'},
  warning: {ground: 'bg-warning-soft', text: 'warning'},
  danger: {ground: 'bg-danger-soft', text: 'danger'},
} as const;

export type StatusTone = keyof typeof STATUS_TONES;

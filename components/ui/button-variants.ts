/** The fill class and the content tone of each kind of button. */
export const BUTTON_VARIANTS = {
  primary: { fillClass: 'bg-primary', tone: 'onPrimary' },
  accent: { fillClass: 'bg-accent', tone: 'onAccent' },
  secondary: { fillClass: 'bg-surface-variant', tone: 'text' },
  danger: { fillClass: 'bg-danger-fill', tone: 'danger' },
  ghost: { fillClass: 'bg-transparent', tone: 'primary' },
} as const;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

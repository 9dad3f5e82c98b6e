export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
  isTablet: boolean;
  isForMainScreensOnly: boolean;
}

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 1,
  isTablet: false,
  isForMainScreensOnly: false,
} as const;

const TABLET = {
  ...PHONE,
  viewport: { width: 1180, height: 820 },
  insets: { top: 24, bottom: 20 },
  isTablet: true,
};

export const VARIANTS: Variant[] = [
  { ...PHONE, name: 'phone-light' },
  { ...PHONE, name: 'phone-dark', colorScheme: 'dark' },
  { ...TABLET, name: 'tablet-light' },
  { ...TABLET, name: 'tablet-dark', colorScheme: 'dark' },
  {
    ...PHONE,
    name: 'phone-narrow',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    isForMainScreensOnly: true,
  },
  { ...PHONE, name: 'phone-large-text', fontScale: 2, isForMainScreensOnly: true },
];

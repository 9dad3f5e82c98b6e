/** One output directory. */
export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
}

/** A scenario runs once per device, and each capture writes all of its `variants`. */
export interface Device {
  name: string;
  variants: Variant[];
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  fontScale: number;
  isTablet: boolean;
  isForMainScreensOnly: boolean;
}

const PHONE: Device = {
  name: 'phone',
  variants: [
    { name: 'phone-light', colorScheme: 'light' },
    { name: 'phone-dark', colorScheme: 'dark' },
  ],
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
  isTablet: false,
  isForMainScreensOnly: false,
};

export const DEVICES: Device[] = [
  PHONE,
  {
    ...PHONE,
    name: 'tablet',
    variants: [
      { name: 'tablet-light', colorScheme: 'light' },
      { name: 'tablet-dark', colorScheme: 'dark' },
    ],
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
    isTablet: true,
  },
  {
    ...PHONE,
    name: 'phone-narrow',
    variants: [{ name: 'phone-narrow', colorScheme: 'light' }],
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    isForMainScreensOnly: true,
  },
  {
    ...PHONE,
    name: 'phone-large-text',
    variants: [{ name: 'phone-large-text', colorScheme: 'light' }],
    fontScale: 2,
    isForMainScreensOnly: true,
  },
];

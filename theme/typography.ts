/** One family per weight, because Android does not select a loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  'inter-regular': 'Inter_400Regular',
  'inter-medium': 'Inter_500Medium',
  'inter-semibold': 'Inter_600SemiBold',
  'inter-bold': 'Inter_700Bold',
} as const;

export const FONT_SIZES = {
  title: ['30px', { lineHeight: '38px', letterSpacing: '-0.6px' }],
  amount: ['28px', { lineHeight: '34px', letterSpacing: '-0.6px' }],
  heading: ['22px', { lineHeight: '28px', letterSpacing: '-0.2px' }],
  section: ['17px', { lineHeight: '22px' }],
  body: ['16px', { lineHeight: '22px' }],
  label: ['14px', { lineHeight: '20px' }],
  caption: ['13px', { lineHeight: '18px' }],
  micro: ['12px', { lineHeight: '16px' }],
} as const;

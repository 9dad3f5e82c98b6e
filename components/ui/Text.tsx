import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

const getTextClasses = cva('', {
  variants: {
    variant: {
      title: 'font-inter-bold text-title',
      amount: 'font-inter-bold text-amount',
      heading: 'font-inter-bold text-heading',
      section: 'font-inter-semibold text-section',
      body: 'font-inter-regular text-body',
      bodyStrong: 'font-inter-semibold text-body',
      label: 'font-inter-semibold text-label',
      caption: 'font-inter-regular text-caption',
      captionStrong: 'font-inter-semibold text-caption',
      micro: 'font-inter-semibold text-micro',
    },
    tone: {
      text: 'text-text',
      secondary: 'text-text-secondary',
      primary: 'text-primary',
      onPrimary: 'text-on-primary',
      onSummary: 'text-on-summary',
      onSummarySecondary: 'text-on-summary-secondary',
      accent: 'text-accent',
      onAccent: 'text-on-accent',
      success: 'text-success',
      danger: 'text-danger',
      info: 'text-info',
      warning: 'text-warning',
    },
  },
});

type TextVariants = VariantProps<typeof getTextClasses>;
type TextVariant = NonNullable<TextVariants['variant']>;
export type TextTone = NonNullable<TextVariants['tone']>;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Gives all digits one width, so that amounts line up. */
  isTabular?: boolean;
  maxFontSizeMultiplier?: number;
}

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };
const FONT_LINE_HEIGHT: TextStyle = { lineHeight: undefined, includeFontPadding: false };
const DEFAULT_MAX_FONT_SCALE = 2;
/** Display sizes are large already, and must fit a word or an amount in 320 points. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  amount: 1.3,
  heading: 1.6,
};

/** Within a sentence, a line must not end between a number and its euro sign or unit. */
function bindUnits(children: ReactNode): ReactNode {
  if (typeof children !== 'string') return children;
  return children.replace(/( −?€) /g, '$1\u00A0').replace(/( [\d.,]+) (uur|MB)\b/g, '$1\u00A0$2');
}

export function Text({
  variant = 'body',
  tone = 'text',
  isTabular = variant === 'amount',
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
  className,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  // Android applies `maxFontSizeMultiplier` to the font size but not to a set line height.
  const isLineHeightTooLarge =
    Platform.OS === 'android' && PixelRatio.getFontScale() > maxFontSizeMultiplier;
  // Tabular figures also widen hyphens, which pulls a date or an invoice number apart.
  const hasTabularFigures = isTabular && !(typeof children === 'string' && children.includes('-'));

  return (
    <NativeText
      className={mergeClasses(getTextClasses({ variant, tone }), className)}
      style={[
        hasTabularFigures && TABULAR_FIGURES,
        isLineHeightTooLarge && FONT_LINE_HEIGHT,
        style,
      ]}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
    >
      {bindUnits(children)}
    </NativeText>
  );
}

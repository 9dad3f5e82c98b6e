import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { joinLabels } from './join-labels';
import { Text } from './Text';

interface FooterResultProps {
  label: string;
  caption?: string;
  amount?: string;
}

/** The footer shares the screen with the keyboard, so its text scales less than the body's. */
const MAX_FONT_SCALE = 1.3;

export function FooterResult({ label, caption, amount }: FooterResultProps): ReactNode {
  const { isNarrow, isLargeText } = useLayout();

  return (
    <View
      accessible
      aria-label={joinLabels(label, amount, caption)}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <View className="w-28 grow">
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </Text>
        )}
      </View>
      {!!amount && (
        <Text
          variant={isNarrow || isLargeText ? 'heading' : 'amount'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {amount}
        </Text>
      )}
    </View>
  );
}

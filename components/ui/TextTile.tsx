import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TextTileProps {
  text: string;
  /** A small line above `text`, such as a weekday above a day number. */
  caption?: string;
}

/** The tile has a fixed size, so its text barely scales. */
const MAX_FONT_SCALE = 1.1;

export function TextTile({ text, caption }: TextTileProps): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-xl bg-surface-variant">
      {!!caption && (
        <Text
          variant="micro"
          tone="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="-mb-1"
        >
          {caption}
        </Text>
      )}
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

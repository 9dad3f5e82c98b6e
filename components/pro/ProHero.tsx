import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { ProIllustration } from './ProIllustration';

interface ProHeroProps {
  title: string;
  message: string;
  caption?: string;
  isActive?: boolean;
}

export function ProHero({ title, message, caption, isActive = false }: ProHeroProps): ReactNode {
  return (
    <View className="gap-4 rounded-3xl bg-summary p-5">
      <ProIllustration isActive={isActive} />
      <View className="gap-1">
        <Text role="heading" variant="heading" tone="onSummary" className="text-center">
          {title}
        </Text>
        <Text tone="onSummarySecondary" className="text-center text-label">
          {message}
        </Text>
        {!!caption && (
          <Text
            variant="label"
            tone="accent"
            maxFontSizeMultiplier={1.3}
            className="pt-1 text-center"
          >
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/theme/layout';
import { PAPER_COLORS } from '@/theme/palette';
import type { Logo } from '@/types/records';

import { PaperLine } from './PaperLine';

/** The proportions of the logo's box on the invoice, 56 by 20 mm. */
const LOGO_BOX = { width: '56%', aspectRatio: 56 / 20 } as const;
const INK_STYLE = { color: PAPER_COLORS.ink };
const ROW_WIDTHS = ['55%', '40%', '48%'] as const;

interface LogoPreviewProps {
  logo: Logo | null;
}

export function LogoPreview({ logo }: LogoPreviewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t(logo ? 'pro.logo.previewLabel' : 'pro.logo.emptyPreviewLabel')}
      className="gap-6 rounded-2xl p-5"
      style={[SHADOWS.card, { backgroundColor: PAPER_COLORS.sheet }]}
    >
      <View className="flex-row items-start justify-between">
        <Text variant="heading" maxFontSizeMultiplier={1} style={INK_STYLE}>
          {t('pro.logo.documentTitle')}
        </Text>
        {logo ? (
          <Image
            source={{ uri: `data:${logo.mimeType};base64,${logo.base64}` }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={LOGO_BOX}
          />
        ) : (
          <View
            className="items-center justify-center rounded-xl border border-dashed"
            style={[LOGO_BOX, { borderColor: PAPER_COLORS.ink }]}
          >
            <Text variant="label" maxFontSizeMultiplier={1} style={INK_STYLE}>
              {t('pro.logo.placeholder')}
            </Text>
          </View>
        )}
      </View>
      <View className="gap-2">
        <PaperLine width="32%" isStrong />
        <PaperLine width="40%" />
        <PaperLine width="26%" />
      </View>
      <View className="gap-3">
        {ROW_WIDTHS.map((width) => (
          <View key={width} className="flex-row justify-between">
            <PaperLine width={width} />
            <PaperLine width="16%" />
          </View>
        ))}
        <View className="items-end pt-1">
          <PaperLine width="24%" isStrong />
        </View>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { NO_OUTLINE } from '@/theme/layout';

import { Icon } from './Icon';

interface SearchFieldProps {
  placeholder?: string;
  onChangeText: (text: string) => void;
}

/** Uncontrolled, because its owner's state would reach it a render late in a Portal. */
export function SearchField({ placeholder, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  return (
    <View className="flex-row items-center gap-2 rounded-[14px] bg-surface-variant px-3.5">
      <Icon name="search" size={18} tone="secondary" />
      <TextInput
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        placeholderTextColor={colors.textSecondary}
        onChangeText={onChangeText}
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        keyboardAppearance={colorScheme}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        style={NO_OUTLINE}
        className="min-h-11 min-w-0 flex-1 p-0 font-inter-regular text-[16px] text-text"
      />
    </View>
  );
}

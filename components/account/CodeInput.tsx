import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeProvider';
import { SIGN_IN_CODE_LENGTH } from '@/domain/sign-in-code';
import { NO_OUTLINE, SHADOWS } from '@/theme/layout';
import { mergeClasses } from '@/theme/merge-classes';

const DIGIT_INDEXES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => index);
/** iOS sends no touches, and so offers no paste menu, to a view with an opacity below 0.01. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One input above the digit boxes. It has no `maxLength`, which would cut a pasted `123 456`. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className="w-full max-w-sm self-center">
      <View aria-hidden className="flex-row gap-2">
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            style={SHADOWS.card}
            className={mergeClasses(
              'h-16 flex-1 items-center justify-center rounded-xl border-2 border-divider bg-surface',
              isInvalid && 'border-danger',
              isFocused && index === code.length && 'border-primary',
            )}
          >
            <Text variant="amount">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        keyboardAppearance={colorScheme}
        autoComplete="one-time-code"
        style={[
          StyleSheet.absoluteFill,
          NO_OUTLINE,
          { opacity: INPUT_OPACITY, color: colors.surface },
        ]}
      />
    </View>
  );
}

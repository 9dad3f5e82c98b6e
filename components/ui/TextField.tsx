import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '@/context/ThemeProvider';
import { NO_OUTLINE, SHADOWS } from '@/theme/layout';
import { mergeClasses } from '@/theme/merge-classes';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  error?: string;
  hint?: string;
  prefix?: string;
  suffix?: string;
  /** Shows the value at the size of a key amount. */
  isLarge?: boolean;
  /** For a `multiline` field that holds a whole letter. It grows without a limit. */
  isTall?: boolean;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  isLarge = false,
  isTall = false,
  ref,
  multiline = false,
  returnKeyType = multiline ? 'default' : 'next',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasNextField = returnKeyType === 'next';
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  return (
    <View className="gap-1.5">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={SHADOWS.card}
        className={mergeClasses(
          'rounded-2xl border-2 border-surface bg-surface px-3 pb-1.5 pt-2',
          isFocused && 'border-primary',
          !!error && 'border-danger',
        )}
      >
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <View className="flex-row items-center gap-1.5">
          {!!prefix && (
            <Text variant={isLarge ? 'amount' : 'body'} tone="secondary">
              {prefix}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            multiline={multiline}
            textAlignVertical={multiline ? 'top' : 'center'}
            returnKeyType={returnKeyType}
            // iOS number pads have no return key, and the button that replaces it is in English.
            inputAccessoryViewButtonLabel={t(hasNextField ? 'common.next' : 'common.done')}
            submitBehavior={hasNextField ? 'submit' : undefined}
            onSubmitEditing={hasNextField ? () => KeyboardController.setFocusTo('next') : undefined}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.primary}
            maxFontSizeMultiplier={isLarge ? 1.3 : 2}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={NO_OUTLINE}
            className={mergeClasses(
              'min-h-7 min-w-0 flex-1 px-0 py-0.5 text-text',
              isLarge ? 'font-inter-bold text-[28px]' : 'font-inter-regular text-[16px]',
              multiline && (isTall ? 'min-h-[360px]' : 'max-h-48 min-h-[72px]'),
            )}
            {...inputProps}
          />
          {!!suffix && <Text tone="secondary">{suffix}</Text>}
        </View>
      </Pressable>
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="caption" tone="secondary" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}

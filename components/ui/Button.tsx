import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { usePressGuard } from '@/hooks/use-press-guard';
import { mergeClasses } from '@/theme/merge-classes';

import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ButtonProps {
  label: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  /** Left out with large text, where the label needs the width. */
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps): ReactNode {
  const handlePress = usePressGuard(onPress);
  const { isLargeText } = useLayout();
  const { fillClass, tone } = BUTTON_VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={mergeClasses(
        'max-w-full flex-row items-center justify-center gap-2 rounded-[14px] py-2 active:opacity-70',
        size === 'small' ? 'min-h-11 px-4' : 'min-h-[52px] px-4',
        fillClass,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isBusy ? (
        <Spinner tone={tone} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

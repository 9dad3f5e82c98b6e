import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { usePressGuard } from '@/hooks/use-press-guard';
import { mergeClasses } from '@/theme/merge-classes';

import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
}: IconButtonProps): ReactNode {
  const handlePress = usePressGuard(onPress);
  const { fillClass, tone } = BUTTON_VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-[14px] active:opacity-70',
        fillClass,
      )}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}

import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailPaneContext } from '@/context/split-view-context';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StackHeaderProps {
  title: string;
  /** `close` for an editor, `back` for a screen that only shows something. */
  leading?: 'close' | 'back';
  /** Replaces the default action of the leading button, which closes the screen. */
  onClose?: () => void;
  action?: ReactNode;
}

export function StackHeader({
  title,
  leading = 'back',
  onClose,
  action,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isBesideList = useContext(DetailPaneContext)?.isSplit ?? false;
  const isBackButton = leading === 'back' && !isBesideList;

  return (
    <View className="min-h-[68px] w-full max-w-readable flex-row items-center gap-3 self-center px-4 py-3">
      <View className="w-11">
        <IconButton
          icon={isBackButton ? 'chevron-back' : 'close'}
          accessibilityLabel={t(isBackButton ? 'common.back' : 'common.close')}
          onPress={onClose ?? closeScreen}
        />
      </View>
      <Text
        role="heading"
        variant="section"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end gap-2">{action}</View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { SheetBody } from './SheetBody';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Keeps the height constant, for content that is filtered while the user types. */
  isFullHeight?: boolean;
  /** Stays above the scrolling body. */
  header?: ReactNode;
  /** Stays beneath the scrolling body, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const CENTERED_WIDTH = 480;

/** A bottom sheet, or a centred panel in a wide window. */
export function Sheet({
  isOpen,
  title,
  onClose,
  isFullHeight,
  header,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { bottom } = useSafeAreaInsets();

  if (!isOpen) return null;

  return (
    <Overlay
      position={isWide ? 'center' : 'bottom'}
      maxWidth={isWide ? CENTERED_WIDTH : undefined}
      isFullHeight={isFullHeight}
      accessibilityLabel={title}
      onClose={onClose}
    >
      <SheetBody
        header={
          <>
            <View className="flex-row items-center gap-3 p-4 pb-3 pl-5">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
            </View>
            {!!header && <View className="px-4 pb-3">{header}</View>}
          </>
        }
        footer={!!footer && <View className="gap-3 px-4 pb-4 pt-3">{footer}</View>}
      >
        {children}
      </SheetBody>
      {!isWide && <View style={{ height: bottom }} />}
    </Overlay>
  );
}

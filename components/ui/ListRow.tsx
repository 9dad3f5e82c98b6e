import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { usePressGuard } from '@/hooks/use-press-guard';
import { mergeClasses } from '@/theme/merge-classes';

import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { joinLabels } from './join-labels';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends Omit<RowContentProps, 'badge'> {
  leading?: ReactNode;
  badge?: BadgeProps;
  /** A control of its own, such as an IconButton, beside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

const ROW_CLASSES = 'min-h-16 flex-1 flex-row items-center gap-3 px-3.5 py-2.5';

export function ListRow({
  leading,
  badge,
  trailing,
  hasChevron = false,
  isSelected = false,
  onPress,
  onLongPress,
  accessibilityLabel,
  ...texts
}: ListRowProps): ReactNode {
  const handlePress = usePressGuard(onPress);
  const { isLargeText } = useLayout();
  const label =
    accessibilityLabel ??
    joinLabels(texts.title, texts.subtitle, texts.amount, texts.amountCaption, badge?.label);
  const content = (
    <>
      {leading && isLargeText ? <View className="self-start">{leading}</View> : leading}
      <RowContent {...texts} badge={badge && <Badge {...badge} />} />
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );

  return (
    <View className={mergeClasses('flex-row items-center', isSelected && 'bg-surface-active')}>
      {isSelected && (
        <View className="absolute bottom-3 left-0 top-3 z-10 w-1 rounded-r bg-primary" />
      )}
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          aria-selected={isSelected}
          onPress={handlePress}
          onLongPress={onLongPress}
          className={`${ROW_CLASSES} active:bg-surface-active`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible aria-label={label} className={ROW_CLASSES}>
          {content}
        </View>
      )}
      {!!trailing && <View className="pr-2.5">{trailing}</View>}
    </View>
  );
}

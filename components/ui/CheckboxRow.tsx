import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { joinLabels } from './join-labels';
import { RowContent, type RowContentProps } from './RowContent';

interface CheckboxRowProps extends Omit<RowContentProps, 'badge'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** A control of its own, such as a Chip, beside the pressable area. */
  trailing?: ReactNode;
}

export function CheckboxRow({
  isChecked,
  onChange,
  trailing,
  ...texts
}: CheckboxRowProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-label={joinLabels(texts.title, texts.subtitle, texts.amount, texts.amountCaption)}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surface-active"
      >
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isChecked ? 'primary' : 'secondary'}
        />
        <RowContent {...texts} />
      </Pressable>
      {!!trailing && <View className="pr-2.5">{trailing}</View>}
    </View>
  );
}

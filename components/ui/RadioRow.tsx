import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { joinLabels } from './join-labels';
import { RowContent } from './RowContent';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ title, subtitle, isSelected, onPress }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={joinLabels(title, subtitle)}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5 active:bg-surface-active"
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        tone={isSelected ? 'primary' : 'secondary'}
      />
      <RowContent title={title} subtitle={subtitle} maxLines={0} />
    </Pressable>
  );
}

import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';

import { RowContent } from './RowContent';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-3.5 py-2.5">
      <RowContent title={title} subtitle={subtitle} maxLines={0} />
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={8}
        trackColor={{ false: colors.placeholder, true: colors.primary }}
        thumbColor={colors.onSummary}
      />
    </View>
  );
}

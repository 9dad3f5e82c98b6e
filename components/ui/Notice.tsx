import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePressGuard } from '@/hooks/use-press-guard';

import { Icon, type IconName } from './Icon';
import { STATUS_FILL_CLASSES, type StatusTone } from './status-tones';
import { Text } from './Text';

const ICONS: Record<StatusTone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  const handleActionPress = usePressGuard(action?.onPress);

  return (
    <View className={`flex-row gap-2.5 rounded-2xl p-3.5 ${STATUS_FILL_CLASSES[tone]}`}>
      <Icon name={icon} size={20} tone={tone} />
      <View className="flex-1">
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="gap-0.5"
        >
          {!!title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          <Text className="text-label">{message}</Text>
        </View>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={handleActionPress}
            className="-mb-3 min-h-11 flex-row items-center gap-1 self-start py-3 active:opacity-70"
          >
            <Text variant="label" tone={tone} className="shrink">
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} tone={tone} />
          </Pressable>
        )}
      </View>
    </View>
  );
}

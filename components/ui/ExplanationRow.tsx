import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ExplanationRowProps {
  icon: IconName;
  title: string;
  message: string;
}

/** A row of a RowGroup for running text, which is never truncated. */
export function ExplanationRow({ icon, title, message }: ExplanationRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <IconTile icon={icon} variant="neutral" />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{title}</Text>
        <Text tone="secondary" className="text-label">
          {message}
        </Text>
      </View>
    </View>
  );
}

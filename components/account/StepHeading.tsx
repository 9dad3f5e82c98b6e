import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
  /** Ends `message` in bold, on a line of its own. */
  emphasis?: string;
}

/** Compact, so that the field beneath it stays above the keyboard. */
export function StepHeading({ icon, title, message, emphasis }: StepHeadingProps): ReactNode {
  return (
    <View className="items-center gap-3 px-1 py-2">
      <IconTile icon={icon} />
      <View className="w-full gap-1">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
        {!!emphasis && (
          <Text variant="bodyStrong" className="text-center">
            {emphasis}
          </Text>
        )}
      </View>
    </View>
  );
}

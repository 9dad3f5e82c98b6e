import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PAPER_COLORS } from '@/theme/palette';

import { PaperLine } from './PaperLine';

const SCREEN_STYLE = { backgroundColor: PAPER_COLORS.sheet };
const DEVICE_CLASSES = 'gap-1.5 rounded-2xl border-4 border-on-summary-secondary p-2.5';

interface ProIllustrationProps {
  isActive: boolean;
}

/** One invoice with a logo, on a tablet and on a phone. */
export function ProIllustration({ isActive }: ProIllustrationProps): ReactNode {
  return (
    <View aria-hidden className="flex-row items-end gap-2 self-center">
      <View className={`h-28 w-32 ${DEVICE_CLASSES}`} style={SCREEN_STYLE}>
        <View className="flex-row items-start justify-between">
          <PaperLine width="40%" isStrong />
          <View className="h-8 w-8 items-center justify-center rounded-lg bg-accent">
            <Icon name="leaf" size={18} tone="onAccent" />
          </View>
        </View>
        <PaperLine width="100%" />
        <PaperLine width="100%" />
        <PaperLine width="70%" />
        <View className="items-end">
          <PaperLine width="30%" isStrong />
        </View>
      </View>
      <View className="mb-6 h-10 w-10 items-center justify-center rounded-full bg-accent">
        <Icon name={isActive ? 'checkmark' : 'sync'} tone="onAccent" />
      </View>
      <View className={`h-24 w-14 ${DEVICE_CLASSES} px-1.5`} style={SCREEN_STYLE}>
        <View className="h-5 w-5 items-center justify-center self-end rounded-md bg-accent">
          <Icon name="leaf" size={12} tone="onAccent" />
        </View>
        <PaperLine width="100%" />
        <PaperLine width="100%" />
        <PaperLine width="70%" />
        <View className="items-end">
          <PaperLine width="45%" isStrong />
        </View>
      </View>
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useOverlayStore } from '@/store/overlay-store';

interface PortalHostProps {
  children: ReactNode;
}

const EXIT_ANIMATION = FadeOut.duration(140);

/** Shows the portals above `children`. Screen readers reach only the top layer. */
export function PortalHost({ children }: PortalHostProps): ReactNode {
  const overlays = useOverlayStore((state) => state.overlays);

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <Animated.View
          key={id}
          aria-hidden={index < overlays.size - 1}
          exiting={EXIT_ANIMATION}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </Animated.View>
      ))}
    </>
  );
}

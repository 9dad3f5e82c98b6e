import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DocumentViewProps } from '@/types/platform';

const DEFAULT_VIEWPORT_WIDTH = 980;

/** An iframe ignores the viewport meta tag, so this scales the page as a phone's WebView does. */
export function FrameDocumentView({ html, accessibilityLabel }: DocumentViewProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewportWidth = Number(/content="width=(\d+)/.exec(html)?.[1] ?? DEFAULT_VIEWPORT_WIDTH);
  const scale = size.width / viewportWidth;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {scale > 0 && (
        <iframe
          title={accessibilityLabel}
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: 'absolute',
            width: viewportWidth,
            height: size.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

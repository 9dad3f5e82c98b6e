import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '@/types/platform';

// WebView hands a URL outside this list to the system's browser, so every URL has to be in it for
// `onShouldStartLoadWithRequest` to refuse it.
const ALL_ORIGINS = ['*'];

export function WebDocumentView({ html, accessibilityLabel }: DocumentViewProps): ReactElement {
  const [processCount, setProcessCount] = useState(0);
  const handleProcessEnd = (): void => setProcessCount((count) => count + 1);

  return (
    <WebView
      key={processCount}
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      // The system may end the web process while the app is in the background, leaving a blank view.
      onContentProcessDidTerminate={handleProcessEnd}
      onRenderProcessGone={handleProcessEnd}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      contentMode="mobile"
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      textZoom={100}
      nestedScrollEnabled
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });

import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { frameColors } from '@/constants/theme';
import type { HtmlViewerProps } from '@/types/services';

export function HtmlViewer({ uri, accessibilityLabel, onError }: HtmlViewerProps) {
  return (
    <WebView
      source={{ uri }}
      style={styles.viewer}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // The library opens an origin outside this list in the browser instead of blocking it.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isFileRequest}
      allowFileAccess
      allowingReadAccessToURL={uri}
      textZoom={100}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

function isFileRequest({ url }: WebViewNavigation): boolean {
  return url.startsWith('file://');
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: frameColors.surface },
});

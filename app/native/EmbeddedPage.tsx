import type { EmbeddedPageProps } from '@/device/types';
import { colors } from '@/theme';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** `WebView.postMessage` dispatches on `document` on Android and on `window` on iOS, so the event is injected instead. */
function buildMessageScript(message: string): string {
  return `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} })); true;`;
}

export function EmbeddedPage({ title, html, onMessage, onError, ref }: EmbeddedPageProps): ReactElement {
  const webView = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webView.current?.injectJavaScript(buildMessageScript(message)) }),
    [],
  );
  return (
    <WebView
      ref={webView}
      accessibilityLabel={title}
      source={{ html }}
      originWhitelist={['*']}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { backgroundColor: colors.transparent },
});

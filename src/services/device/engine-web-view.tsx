import { memo, type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { DARK_PALETTE } from '@/constants/theme';
import { ENGINE_HTML } from '@/generated/engine-html';

import type { EngineViewProps } from '../renderer';

/** WebCodecs needs a secure context. Nothing is ever requested from this address. */
const BASE_URL = 'https://localhost/';
const SOURCE = { html: ENGINE_HTML, baseUrl: BASE_URL };
/** A URL outside the whitelist would open in the browser, so all are refused in a handler. */
const ORIGIN_WHITELIST = ['*'];

function isEngineRequest({ url }: { url: string }): boolean {
  return url === BASE_URL || url === 'about:blank';
}

export const EngineWebView = memo(function EngineWebView({
  ref,
  onMessage,
  onCrash,
}: EngineViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );
  return (
    <View aria-hidden style={styles.container}>
      <WebView
        ref={webViewRef}
        source={SOURCE}
        originWhitelist={ORIGIN_WHITELIST}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        fraudulentWebsiteWarningEnabled={false}
        scrollEnabled={false}
        automaticallyAdjustContentInsets={false}
        style={styles.webView}
        onShouldStartLoadWithRequest={isEngineRequest}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={(event) => {
          // The default is a white page with the error's domain and code.
          event.preventDefault();
          onCrash();
        }}
        onContentProcessDidTerminate={onCrash}
        onRenderProcessGone={onCrash}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  webView: { backgroundColor: DARK_PALETTE.black },
});

import { Paths } from 'expo-file-system';
import { memo, type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { DARK_PALETTE } from '@/constants/theme';
import { ENGINE_HTML } from '@/generated/engine-html';
import { allowDirectReads } from '@/render/bridge/direct-access';

import type { EngineViewProps } from '../renderer';

/** WebKit ignores `Range` on a `file:` URL and loads the whole file, so iOS uses the bridge. */
export const DIRECT_ROOT_URI = Platform.OS === 'android' ? Paths.document.uri : undefined;
/** Both origins are secure contexts, which WebCodecs needs. `baseUrl` is never requested. */
const SOURCE = DIRECT_ROOT_URI
  ? { html: allowDirectReads(ENGINE_HTML, DIRECT_ROOT_URI), baseUrl: DIRECT_ROOT_URI }
  : { html: ENGINE_HTML, baseUrl: 'https://localhost/' };
/** A URL outside the whitelist would open in the browser, so all are refused in a handler. */
const ORIGIN_WHITELIST = ['*'];

function isEngineRequest({ url }: { url: string }): boolean {
  return url === SOURCE.baseUrl || url === 'about:blank';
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
        allowFileAccess={DIRECT_ROOT_URI !== undefined}
        allowFileAccessFromFileURLs={DIRECT_ROOT_URI !== undefined}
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

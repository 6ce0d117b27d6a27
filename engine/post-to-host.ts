/** The object that react-native-webview defines in the page before any script runs. */
declare const ReactNativeWebView: { postMessage(message: string): void };

export function postToHost(message: string): void {
  ReactNativeWebView.postMessage(message);
}

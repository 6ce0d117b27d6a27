import { emitWebViewEvent, getWebViewProps, nativeWebView } from '@dev/jest/native-web-view';

import { render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';

import { ENGINE_HTML } from '@/generated/engine-html';

import { EngineWebView } from './engine-web-view';

const IS_ANDROID = Platform.OS === 'android';
const BASE_URL = IS_ANDROID ? Paths.document.uri : 'https://localhost/';
const CRASH_EVENT = Platform.select({
  ios: 'onContentProcessDidTerminate',
  android: 'onRenderProcessGone',
});

function renderEngineView() {
  const props = { ref: createRef(), onMessage: jest.fn(), onCrash: jest.fn() };
  render(<EngineWebView {...props} />);
  return props;
}

it('loads the engine in a secure context, with messaging and sound', () => {
  renderEngineView();
  const { newSource, ...nativeProps } = getWebViewProps();
  expect(newSource.baseUrl).toBe(BASE_URL);
  expect(newSource.html.replace(/; connect-src [^;]+/, '') === ENGINE_HTML).toBe(true);
  expect(nativeProps).toMatchObject({
    javaScriptEnabled: true,
    messagingEnabled: true,
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
  });
  expect(nativeProps.userAgent).toBeUndefined();
});

it('lets the page read the media directories on Android, and no file on iOS', () => {
  renderEngineView();
  const { newSource, allowFileAccessFromFileURLs, allowUniversalAccessFromFileURLs } =
    getWebViewProps();
  const sources = /connect-src ([^;]+)/.exec(newSource.html)?.[1].split(' ') ?? [];
  const directories = IS_ANDROID ? ['recordings', 'imports', 'media', 'renders', 'posts'] : [];
  expect(sources).toEqual(
    directories.map((name) => `file://*${new URL(BASE_URL).pathname}${name}/`),
  );
  expect(allowFileAccessFromFileURLs).toBe(IS_ANDROID);
  expect(allowUniversalAccessFromFileURLs).toBeFalsy();
});

it('passes strings unchanged in both directions', () => {
  const { ref, onMessage } = renderEngineView();
  const message = '{"text":"\\"</script>\u2028é😀"}\nAAEC';

  ref.current.postMessage(message);
  emitWebViewEvent('onMessage', { data: message });

  expect(nativeWebView.dispatchCommand).toHaveBeenLastCalledWith('postMessage', [message]);
  expect(onMessage.mock.calls).toEqual([[message]]);
});

it('drops a message that is posted after unmounting', () => {
  const { postMessage } = renderEngineView().ref.current;
  screen.unmount();
  nativeWebView.dispatchCommand.mockClear();
  postMessage('late');
  expect(nativeWebView.dispatchCommand).not.toHaveBeenCalled();
});

it.each([
  [BASE_URL, true],
  ['about:blank', true],
  [`${BASE_URL}other`, false],
  ['https://example.invalid/', false],
  ['takelet://about', false],
])('answers a navigation to %s with %s, and opens no browser', (url, isAllowed) => {
  renderEngineView();
  emitWebViewEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  expect(nativeWebView.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('reports the end of the web process', () => {
  const { onCrash } = renderEngineView();
  emitWebViewEvent(CRASH_EVENT, { didCrash: true });
  expect(onCrash).toHaveBeenCalledTimes(1);
});

it('reports a load error as a crash, and shows no error page', () => {
  const { onCrash } = renderEngineView();
  emitWebViewEvent('onLoadingError', { code: -1, description: 'Unknown' });
  expect(onCrash).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Error loading page', { includeHiddenElements: true })).toBeNull();
});

it('does not send the page again when its parent renders', () => {
  const props = renderEngineView();
  const nativeProps = getWebViewProps();
  screen.rerender(<EngineWebView {...props} />);
  expect(getWebViewProps() === nativeProps).toBe(true);
});

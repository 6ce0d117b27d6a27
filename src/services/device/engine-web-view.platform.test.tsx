import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, NativeModules, Platform } from 'react-native';

import { ENGINE_HTML } from '@/generated/engine-html';

const mockDispatchCommand = jest.fn();
const mockCallableModules = {};
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: (_, commandName, args) => mockDispatchCommand(commandName, args),
}));
jest.mock('react-native/Libraries/Core/registerCallableModule', () => ({
  __esModule: true,
  default: (name, callableModule) => (mockCallableModules[name] = callableModule),
}));
const nativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
NativeModules.RNCWebViewModule = nativeModule;
const { EngineWebView } = jest.requireActual('./engine-web-view');

const CRASH_EVENT = Platform.select({
  ios: 'onContentProcessDidTerminate',
  android: 'onRenderProcessGone',
});

function renderEngineView() {
  const props = { ref: createRef(), onMessage: jest.fn(), onCrash: jest.fn() };
  render(<EngineWebView {...props} />);
  return props;
}

function getNativeProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

/** Android delivers messages and navigation requests through a callable module, not a prop. */
function emitNativeEvent(name, nativeEvent) {
  const { messagingModuleName, [name]: handleEvent } = getNativeProps();
  const callModule = mockCallableModules.RNCWebViewMessagingModule?.[name];
  let isPrevented = false;
  act(() => {
    if (callModule) return callModule({ nativeEvent, messagingModuleName });
    handleEvent({
      nativeEvent,
      persist: jest.fn(),
      preventDefault: () => (isPrevented = true),
      isDefaultPrevented: () => isPrevented,
    });
  });
}

it('loads the engine in a secure context, with messaging and sound', () => {
  renderEngineView();
  const { newSource, ...nativeProps } = getNativeProps();
  expect(newSource.baseUrl).toBe('https://localhost/');
  expect(newSource.html === ENGINE_HTML).toBe(true);
  expect(nativeProps).toMatchObject({
    javaScriptEnabled: true,
    messagingEnabled: true,
    mediaPlaybackRequiresUserAction: false,
    allowsInlineMediaPlayback: true,
  });
  expect(nativeProps.userAgent).toBeUndefined();
});

it('passes strings unchanged in both directions', () => {
  const { ref, onMessage } = renderEngineView();
  const message = '{"text":"\\"</script>\u2028é😀"}\nAAEC';

  ref.current.postMessage(message);
  emitNativeEvent('onMessage', { data: message });

  expect(mockDispatchCommand).toHaveBeenLastCalledWith('postMessage', [message]);
  expect(onMessage.mock.calls).toEqual([[message]]);
});

it('drops a message that is posted after unmounting', () => {
  const { postMessage } = renderEngineView().ref.current;
  screen.unmount();
  mockDispatchCommand.mockClear();
  postMessage('late');
  expect(mockDispatchCommand).not.toHaveBeenCalled();
});

it.each([
  ['https://localhost/', true],
  ['about:blank', true],
  ['https://localhost/other', false],
  ['https://example.invalid/', false],
  ['takelet://about', false],
])('answers a navigation to %s with %s, and opens no browser', (url, isAllowed) => {
  renderEngineView();
  emitNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it('reports the end of the web process', () => {
  const { onCrash } = renderEngineView();
  emitNativeEvent(CRASH_EVENT, { didCrash: true });
  expect(onCrash).toHaveBeenCalledTimes(1);
});

it('reports a load error as a crash, and shows no error page', () => {
  const { onCrash } = renderEngineView();
  emitNativeEvent('onLoadingError', { code: -1, description: 'Unknown' });
  expect(onCrash).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Error loading page', { includeHiddenElements: true })).toBeNull();
});

it('does not send the page again when its parent renders', () => {
  const props = renderEngineView();
  const nativeProps = getNativeProps();
  screen.rerender(<EngineWebView {...props} />);
  expect(getNativeProps() === nativeProps).toBe(true);
});

import { act, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const mockCallableModules = {};
const mockNativeWebView = {
  /** Receives the name and the arguments of each command to a native view. */
  dispatchCommand: jest.fn(),
  shouldStartLoadWithLockIdentifier: jest.fn(),
};

// Import this file before react-native-webview is loaded.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: (_, commandName, args) => mockNativeWebView.dispatchCommand(commandName, args),
}));
jest.mock('react-native/Libraries/Core/registerCallableModule', () => ({
  __esModule: true,
  default: (name, callableModule) => (mockCallableModules[name] = callableModule),
}));
NativeModules.RNCWebViewModule = mockNativeWebView;

export { mockNativeWebView as nativeWebView };

export function getWebViewProps() {
  return screen.UNSAFE_getByType('RNCWebView').props;
}

/** Android delivers messages and navigation requests through a callable module, not a prop. */
export function emitWebViewEvent(name, nativeEvent) {
  const { messagingModuleName, [name]: handleEvent } = getWebViewProps();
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

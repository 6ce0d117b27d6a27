const cancelPicker = async () => ({ canceled: true, assets: null });

/** The user cancels unless a test supplies a result. Import this before the packages are loaded. */
export const nativePickers = {
  launchImageLibraryAsync: jest.fn(cancelPicker),
  getDocumentAsync: jest.fn(cancelPicker),
};

globalThis.expo.modules.ExponentImagePicker = nativePickers;
globalThis.expo.modules.ExpoDocumentPicker = nativePickers;

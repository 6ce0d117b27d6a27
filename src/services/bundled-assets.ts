/** Read-only files that ship with the app. `file` is the field of a catalogue entry. */
export interface BundledAssets {
  /** Returns a URI that images and the font loader accept. */
  resolveUri(file: string): Promise<string>;
  readText(file: string): Promise<string>;
  readBase64(file: string): Promise<string>;
}

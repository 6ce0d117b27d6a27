/** A third-party library, font or art set that the app contains. */
export interface Component {
  name: string;
  /** Copyright lines, or the author where the package states none. May be empty. */
  attribution: string;
  sourceUrl: string | null;
}

export interface LicenseNotice {
  /** SPDX identifier. */
  id: string;
  title: string;
  components: Component[];
  /** The licence text. */
  paragraphs: string[];
}

/** What an engine page with a `file:` origin may read without the bridge. */
import { DIRECTORIES } from '@/services/file-paths';

const { recordings, imports, media, renders, posts } = DIRECTORIES;
const MEDIA_DIRECTORIES: readonly string[] = [recordings, imports, media, renders, posts];

/** Extends the content security policy of `html`. `rootUri` is the document directory, with its slash. */
export function allowDirectReads(html: string, rootUri: string): string {
  // A source expression needs a host, and a `file:` URL has none.
  const rootSource = rootUri.replace('file://', 'file://*');
  const sources = MEDIA_DIRECTORIES.map((directory) => `${rootSource}${directory}/`).join(' ');
  return html.replace("default-src 'none'", (directive) => `${directive}; connect-src ${sources}`);
}

/** Returns undefined for a `path` that the policy excludes. */
export function getDirectUrl(rootUri: string, path: string): string | undefined {
  const names = path.split('/');
  return MEDIA_DIRECTORIES.includes(names[0])
    ? rootUri + names.map(encodeURIComponent).join('/')
    : undefined;
}

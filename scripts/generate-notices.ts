/**
 * Derives the About screen's licence data and THIRD_PARTY_NOTICES.md from the installed packages.
 * `--data-only`, which the build passes, leaves the committed document as it is.
 */
import { parseArgs } from 'node:util';

import type { Component, LicenseNotice } from '@/features/about/notices';

import { collapseWhitespace, listComponents, readPackageFile } from './notices/components';
import { writeProjectFile } from './project-files';

/** The accepted licences. Each text is read from `file` in node_modules, from `firstWords` on. */
const LICENSES: Record<string, { title: string; file: string; firstWords: string }> = {
  MIT: { title: 'MIT License', file: 'react/LICENSE', firstWords: 'Permission is hereby' },
  'MPL-2.0': {
    title: 'Mozilla Public License 2.0',
    file: 'mediabunny/LICENSE',
    firstWords: 'Mozilla Public',
  },
  'LGPL-2.1-or-later': {
    title: 'GNU LGPL 2.1 or later',
    file: '@mediabunny/aac-encoder/licenses/ffmpeg/COPYING.LGPLv2.1',
    firstWords: 'GNU LESSER',
  },
  'OFL-1.1': {
    title: 'SIL Open Font License 1.1',
    file: '@expo-google-fonts/poppins/LICENSE_FONT',
    firstWords: 'SIL OPEN FONT',
  },
  'Apache-2.0': {
    title: 'Apache License 2.0',
    file: '@expo-google-fonts/chewy/LICENSE_FONT',
    firstWords: 'Apache License',
  },
  ISC: { title: 'ISC License', file: 'semver/LICENSE', firstWords: 'Permission to use' },
  'BSD-3-Clause': {
    title: 'BSD 3-Clause License',
    file: 'hoist-non-react-statics/LICENSE.md',
    firstWords: 'Redistribution and use',
  },
};

const INTRODUCTION = `# Third-party notices

Takelet contains the libraries, fonts and art below. The app's About screen shows the same list
with the full text of each licence. \`npm run generate:notices\` writes this file from the installed
packages. Libraries that Gradle and CocoaPods add to a native build are not listed.

- **FFmpeg (LGPL).** \`@mediabunny/aac-encoder\` holds FFmpeg's AAC encoder as WebAssembly, with no
  GPL or non-free part. To use a modified FFmpeg, rebuild that package as its README describes, and
  then build the app.
- **Mediabunny (MPL).** Takelet uses it unmodified. Its source is at the address below.
`;

/** Joins hard-wrapped lines, and drops the rules and boxes that are drawn with characters. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=*]{3,}\r?$|^\*(?= )| \*\r?$/gm, '')
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .filter((paragraph) => paragraph !== '');
}

function createNotices(): LicenseNotice[] {
  const components = listComponents();
  const rejectedComponents = components.filter(({ licenseId }) => !(licenseId in LICENSES));
  if (rejectedComponents.length > 0) {
    const names = rejectedComponents
      .map(({ name, licenseId }) => `${name} (${licenseId})`)
      .join(', ');
    throw new Error(`LICENSES has no entry for the licence of ${names}`);
  }
  return Object.entries(LICENSES).map(([id, { title, file, firstWords }]) => {
    const text = readPackageFile(file);
    if (!text.includes(firstWords)) throw new Error(`${file} does not contain "${firstWords}"`);
    return {
      id,
      title,
      components: components.flatMap(({ licenseId, ...component }) =>
        licenseId === id ? component : [],
      ),
      paragraphs: splitParagraphs(text.slice(text.indexOf(firstWords))),
    };
  });
}

function formatComponent({ name, attribution, sourceUrl }: Component): string {
  const label = sourceUrl === null ? name : `[${name}](${sourceUrl})`;
  return attribution === '' ? `- ${label}\n` : `- ${label}: ${attribution}\n`;
}

function formatSection({ id, title, components }: LicenseNotice): string {
  const link = `Full text: <https://spdx.org/licenses/${id}.html>`;
  return `\n## ${title}\n\n${link}\n\n${components.map(formatComponent).join('')}`;
}

const { values } = parseArgs({ options: { 'data-only': { type: 'boolean' } } });
const notices = createNotices();
writeProjectFile('src/generated/notices.json', JSON.stringify(notices));
if (!values['data-only']) {
  writeProjectFile('THIRD_PARTY_NOTICES.md', INTRODUCTION + notices.map(formatSection).join(''));
}

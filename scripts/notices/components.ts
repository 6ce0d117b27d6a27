import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { create as createFont, type Font } from 'fontkit';

import type { Component } from '@/features/about/notices';

import { ROOT_DIRECTORY } from '../project-files';

export interface LicensedComponent extends Component {
  licenseId: string;
}

interface PackageManifest {
  name: string;
  license: string;
  author?: string | { name: string };
  repository?: string | { url: string };
  dependencies?: Record<string, string>;
  devDependencies?: Record<string, string>;
}

/** Dependencies that never reach a phone. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  // Types and build tools.
  /^@types\/|^type-fest$/,
  /^@babel\/(?!runtime$)|^babel-/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build|metro$|metro-config|plist|schema)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(commander|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
  // Used only by `react-native-svg/css`, which the app does not import.
  /^css-(select|tree)$/,
  // Used only in a browser.
  /^(@radix-ui\/react-tabs|barcode-detector|fontfaceobserver|react-dom|react-native-web|vaul)$/,
];
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (\([cC]\)|©|\d{4}).*$/gm;

export function readPackageFile(file: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'node_modules', file), 'utf8');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup. `require.resolve` cannot, where `exports` omits package.json. */
function findPackageDirectory(name: string, parentDirectory: string = ROOT_DIRECTORY): string {
  const directory = path.join(parentDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (parentDirectory === ROOT_DIRECTORY) throw new Error(`Package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function getSourceUrl({ repository }: PackageManifest): string | null {
  const url = typeof repository === 'string' ? repository : repository?.url;
  const slug =
    url && /(?:github(?:\.com)?[:/]|^)([\w-]+\/[\w.-]+?)(?:\.git)?(?:[/#]|$)/.exec(url)?.[1];
  return slug ? `https://github.com/${slug}` : (url ?? null);
}

function describePackage(directory: string): LicensedComponent {
  const manifest = readManifest(directory);
  const copyrightLines = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .flatMap(
      ({ name }) =>
        readFileSync(path.join(directory, name), 'utf8').match(COPYRIGHT_LINE_PATTERN) ?? [],
    )
    .map(collapseWhitespace);
  const { author = '' } = manifest;
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author.name;
  return {
    name: manifest.name,
    licenseId: manifest.license,
    attribution: [...new Set(copyrightLines)].join('; ') || authorName,
    sourceUrl: getSourceUrl(manifest),
  };
}

/** Returns the packages of the text fonts and of the lettering in frames and styles. */
function listFontPackageNames(): string[] {
  const { dependencies, devDependencies } = readManifest(ROOT_DIRECTORY);
  return Object.keys({ ...dependencies, ...devDependencies }).filter((name) =>
    name.startsWith('@expo-google-fonts/'),
  );
}

/** Returns the production dependencies, direct and indirect, except the fonts. */
function listLibraries(): LicensedComponent[] {
  const fontPackageNames = listFontPackageNames();
  // Iterating a set also visits the elements that are added meanwhile.
  const directories = new Set([ROOT_DIRECTORY]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !fontPackageNames.includes(name))
      .filter((name) => !UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(findPackageDirectory(name, directory)));
  }
  directories.delete(ROOT_DIRECTORY);
  return [...directories]
    .map(describePackage)
    .flatMap((library) =>
      library.licenseId.split(' AND ').map((licenseId) => ({ ...library, licenseId })),
    );
}

/** A font package's MIT licence covers only its JavaScript, which the app does not use. */
function listFonts(): LicensedComponent[] {
  return listFontPackageNames().map((packageName) => {
    const directory = findPackageDirectory(packageName);
    const [fontFile] = readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.ttf'))
      .sort();
    const font = createFont(readFileSync(path.join(directory, fontFile))) as Font;
    const { family } = JSON.parse(readPackageFile(`${packageName}/metadata.json`));
    const { license } = readManifest(directory);
    const isOpenFont = /OFL|openfontlicense/.test(font.getName('licenseURL', 'en') ?? '');
    return {
      name: `${family} (font)`,
      licenseId: isOpenFont ? 'OFL-1.1' : license.replace(/^MIT( AND )?/, ''),
      attribution: collapseWhitespace((font.copyright ?? '').split(/[\r\n]{2}/)[0]),
      sourceUrl: null,
    };
  });
}

/** Returns what the app contains without depending on it as a package at run time. */
function listEmbeddedComponents(): LicensedComponent[] {
  const encoderReadme = readPackageFile('@mediabunny/aac-encoder/README.md');
  const ffmpegCommit = /FFmpeg\/FFmpeg\/commit\/(\w+)/.exec(encoderReadme)?.[1];
  if (!ffmpegCommit)
    throw new Error('The README of @mediabunny/aac-encoder names no FFmpeg commit');
  const art = JSON.parse(readPackageFile('@iconify-json/fluent-emoji-flat/info.json'));
  return [
    {
      name: 'FFmpeg (AAC encoder, unmodified, in @mediabunny/aac-encoder)',
      licenseId: 'LGPL-2.1-or-later',
      attribution: 'Copyright (c) the FFmpeg developers',
      sourceUrl: `https://github.com/FFmpeg/FFmpeg/tree/${ffmpegCommit}`,
    },
    {
      name: `${art.name} (sticker, GIF and emoji art, from @iconify-json/fluent-emoji-flat)`,
      licenseId: art.license.spdx,
      attribution: `Copyright (c) ${art.author.name}`,
      sourceUrl: art.author.url,
    },
    describePackage(findPackageDirectory('emojibase-data')),
  ];
}

/** Returns every component by name. Two versions of a package count as one. */
export function listComponents(): LicensedComponent[] {
  const components = [...listLibraries(), ...listFonts(), ...listEmbeddedComponents()];
  const uniqueComponents = new Map(
    components.map((component) => [`${component.name} ${component.licenseId}`, component]),
  );
  return [...uniqueComponents.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

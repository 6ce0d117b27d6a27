import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import notices from '@/generated/notices.json';
import { listAssets } from '@/pipeline/catalogue';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { renderApp } from '@dev/jest/render-app';

import { version } from '../../../package.json';

const componentNames = notices.flatMap(({ components }) => components.map(({ name }) => name));

it('opens from Home with the version and the privacy promise', async () => {
  await renderApp(createFakeServices());
  await pressButton('About');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('Takelet collects no data')).toBeOnTheScreen();
});

it.each([
  [/GNU LGPL/, /github\.com\/FFmpeg\/FFmpeg\/tree\/\w{40}/, /^GNU LESSER .* Version 2\.1/],
  [/Mozilla/, /^mediabunny\s.*github\.com/s, /^Mozilla Public License Version 2\.0/],
  [/Open Font/, /The Pacifico Project Authors/, /^SIL OPEN FONT LICENSE Version 1\.1/],
  [/MIT/, /^Fluent Emoji.*Microsoft/s, /^Permission is hereby granted/],
])('expands %s to its components and its text', async (title, component, licenseText) => {
  await renderApp(createFakeServices(), '/about');
  expect(screen.queryByText(licenseText)).toBeNull();

  await pressButton(title);
  expect(screen.getByText(component)).toBeOnTheScreen();
  expect(screen.getByText(licenseText)).toBeOnTheScreen();
});

it('credits every font, the emoji names and indirect dependencies, but no build tool', () => {
  const fontNames = listAssets('font').map(({ name }) => `${name} (font)`);
  expect(componentNames).toEqual(
    expect.arrayContaining([...fontNames, 'emojibase-data', 'scheduler']),
  );
  expect(componentNames).not.toContain('@expo/cli');
});

it('agrees with THIRD_PARTY_NOTICES.md, which `npm run generate:notices` updates', () => {
  const markdown = readFileSync('THIRD_PARTY_NOTICES.md', 'utf8');
  expect(componentNames.filter((name) => !markdown.includes(name))).toEqual([]);
});

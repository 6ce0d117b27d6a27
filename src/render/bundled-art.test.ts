import { parse } from 'react-native-svg';

import { listAssets } from '@/pipeline/catalogue';
import { nodeBundledAssets } from '@dev/node/node-bundled-assets';

import { readAssetSvg } from './bundled-art';

it.each(['sticker', 'emoji'])('has markup for each %s that the picker parses', async (type) => {
  const ids = listAssets(type).map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  for (const id of ids) {
    const { props, children } = parse(await readAssetSvg(nodeBundledAssets, type, id));
    expect([props.id, children.length > 0]).toEqual([id, true]);
  }
});

it('rejects an id that the catalogue lacks', async () => {
  await expect(readAssetSvg(nodeBundledAssets, 'sticker', 'absent')).rejects.toMatchObject({
    code: 'fileMissing',
    file: 'sticker/absent',
  });
});

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import type { CatalogueEntry } from '@/pipeline/catalogue';
import { readAssetSvg, resolveAssetUri } from '@/render/bundled-art';

import { useBundledAsset } from './use-bundled-asset';

const SVG_PROPS = { width: '100%', height: '100%' };

function VectorPicture({ type, id }: CatalogueEntry): ReactElement {
  return <SvgXml xml={useBundledAsset(readAssetSvg, type, id)} override={SVG_PROPS} />;
}

export function GifPicture({ uri }: { uri: string | null }): ReactElement | null {
  if (uri === null) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="contain"
      style={styles.picture}
    />
  );
}

function BundledGifPicture({ type, id }: CatalogueEntry): ReactElement {
  return <GifPicture uri={useBundledAsset(resolveAssetUri, type, id)} />;
}

interface PictureTileProps {
  name: string;
  testID: string;
  onPress(): void;
  children: ReactElement;
}

/** A button that fills its grid cell with a picture. */
export function PictureTile({ name, children, ...touchableProps }: PictureTileProps): ReactElement {
  return (
    <Touchable aria-label={name} {...touchableProps} style={styles.tile}>
      <View aria-hidden style={styles.picture}>
        {children}
      </View>
    </Touchable>
  );
}

export function AssetTile({
  entry,
  onPress,
}: {
  entry: CatalogueEntry;
  onPress(): void;
}): ReactElement {
  return (
    <PictureTile name={entry.name} testID={`${entry.type}-${entry.id}`} onPress={onPress}>
      {entry.type === 'gif' ? <BundledGifPicture {...entry} /> : <VectorPicture {...entry} />}
    </PictureTile>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: SPACING.xs + SPACING.xxs },
  picture: { flex: 1, pointerEvents: 'none' },
});

import { Image } from 'expo-image';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE, PRESSED_OPACITY, RADII, SPACING } from '@/constants/theme';
import { MAX_TEXT_LENGTH, type TextAppearance } from '@/domain/overlay-rules';
import type { Project } from '@/domain/records';
import { truncateCharacters } from '@/utils/text';

import type { OverlayContent } from './plan-overlays';
import { ProjectBackdrop } from './project-backdrop';
import { useOverlayBitmap } from './use-overlay-requests';

const SAMPLE_TEXT = 'Your text';

interface TextPreviewProps {
  text: string;
  appearance: TextAppearance;
  project: Project;
}

/** The engine's own drawing of the text, so that its lines break as they will in the video. */
export function TextPreview({ text, appearance, project }: TextPreviewProps): ReactElement {
  const [width, setWidth] = useState(0);
  const content = useMemo(
    (): OverlayContent => ({
      kind: 'text',
      text: truncateCharacters(text || SAMPLE_TEXT, MAX_TEXT_LENGTH),
      ...appearance,
    }),
    [appearance, text],
  );
  const picture = useOverlayBitmap(content, 0);
  return (
    <ProjectBackdrop project={project} style={styles.background}>
      <View style={styles.scrim} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {picture && (
          <Image
            source={{ uri: picture.uri }}
            accessibilityLabel="Preview of the text"
            testID="text-preview"
            cachePolicy="none"
            contentFit="contain"
            style={[
              styles.picture,
              { width: picture.width * width, height: picture.height * width },
              text === '' && styles.sample,
            ]}
          />
        )}
      </View>
    </ProjectBackdrop>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    borderRadius: RADII.card,
  },
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    backgroundColor: DARK_PALETTE.videoControl,
  },
  picture: { flexShrink: 1 },
  sample: { opacity: PRESSED_OPACITY },
});

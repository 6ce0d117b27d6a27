import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { LoopingVideo } from '@/components/looping-video';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { PostButton } from '@/features/posts/post-button';

import { ExportLayout } from './export-layout';
import { SaveToLibraryButton } from './save-to-library-button';
import { ShareButton } from './share-button';
import { VideoSummary } from './video-summary';

interface ExportResultProps {
  project: Project;
  videoPath: string;
  onEdit(): void;
  onDone(): void;
  onExportAgain(): void;
}

export function ExportResult({
  project,
  videoPath,
  onEdit,
  onDone,
  onExportAgain,
}: ExportResultProps): ReactElement {
  const [isPaused, setIsPaused] = useState(false);
  return (
    <ExportLayout
      picture={
        <>
          <LoopingVideo path={videoPath} isPaused={isPaused} />
          <Touchable
            aria-label={isPaused ? 'Play video' : 'Pause video'}
            style={[styles.playTarget, isPaused && styles.pausedScrim]}
            onPress={() => setIsPaused(!isPaused)}>
            {isPaused && <Play size={48} color={DARK_PALETTE.white} fill={DARK_PALETTE.white} />}
          </Touchable>
        </>
      }>
      <View style={styles.summaryRow}>
        <IconButton
          icon={Pencil}
          label="Edit video"
          variant="surface"
          testID="edit-video-button"
          onPress={onEdit}
        />
        <VideoSummary
          key={videoPath}
          videoPath={videoPath}
          durationMs={getDurationMs(project.edit)}
        />
        <IconButton
          icon={House}
          label="Home"
          variant="surface"
          testID="home-button"
          onPress={onDone}
        />
      </View>
      <SaveToLibraryButton videoPath={videoPath} variant="button" onExportAgain={onExportAgain} />
      <View style={styles.buttonRow}>
        <ShareButton videoPath={videoPath} variant="button" style={styles.shareButton} />
        <PostButton projectId={project.id} style={styles.postButton} />
      </View>
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  playTarget: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  pausedScrim: { backgroundColor: DARK_PALETTE.videoControl },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  shareButton: { flexGrow: 2 },
  postButton: { flexGrow: 1 },
});

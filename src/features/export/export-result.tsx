import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { LoopingVideo } from '@/components/looping-video';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { getVideoDurationMs, hasSegments } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { PostButton } from '@/features/posts/post-button';
import { ProjectMenu } from '@/features/projects/project-menu';
import { useRecords } from '@/store/use-records';

import { ControlRow, ExportLayout, ExportScaffold } from './export-layout';
import { getSourcePath } from './outgoing-video';
import { SaveToLibraryButton } from './save-to-library-button';
import { isVideoSaved } from './saved-state';
import { ShareButton } from './share-button';
import { SizePill } from './size-pill';
import { SizeSheet } from './size-sheet';
import { useSizeChoice } from './use-size-choice';

interface ExportResultProps {
  project: Project;
  videoUri: string;
  isPosted: boolean;
  onEdit(): void;
  onDone(): void;
  onExportAgain(): void;
}

export function ExportResult({
  project,
  videoUri,
  isPosted,
  onEdit,
  onDone,
  onExportAgain,
}: ExportResultProps): ReactElement {
  const sizeChoice = useSizeChoice(videoUri, project.name);
  const { video } = sizeChoice;
  const sourcePath = getSourcePath(video);
  const [isPaused, setIsPaused] = useState(false);
  const [openSheet, setOpenSheet] = useState<'size' | 'menu' | null>(null);
  const [sharedPath, setSharedPath] = useState<string | null>(null);
  const isSaved = useRecords((records) => isVideoSaved(records, video));
  const isDelivered = isSaved || sharedPath === sourcePath || (isPosted && !video.copy);
  const closeSheet = (): void => setOpenSheet(null);
  const sheets = {
    size: <SizeSheet choice={sizeChoice} onClose={closeSheet} />,
    menu: <ProjectMenu project={project} onConfirmDelete={onDone} onClose={closeSheet} />,
  };

  return (
    <ExportScaffold name={project.name} sheet={openSheet && sheets[openSheet]} onOpenHome={onDone}>
      <ExportLayout
        picture={
          <>
            <LoopingVideo path={sourcePath} isPaused={isPaused || openSheet !== null} />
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
            disabled={!hasSegments(project)}
            testID="edit-video-button"
            onPress={onEdit}
          />
          <SizePill
            path={sourcePath}
            durationMs={getVideoDurationMs(project)}
            size={sizeChoice.size}
            onPress={() => setOpenSheet('size')}
          />
          <IconButton
            icon={Ellipsis}
            label="More options"
            variant="surface"
            testID="video-menu-button"
            onPress={() => setOpenSheet('menu')}
          />
        </View>
        <ControlRow>
          <SaveToLibraryButton
            video={video}
            variant={isDelivered ? 'secondary' : 'primary'}
            onExportAgain={hasSegments(project) ? onExportAgain : undefined}
          />
          <ShareButton
            video={video}
            variant="secondary"
            onSettled={(hasOpened) => hasOpened && setSharedPath(sourcePath)}
          />
        </ControlRow>
        <ControlRow>
          <PostButton projectId={project.id} isPosted={isPosted} variant="secondary" />
          <Button
            label="Done"
            variant={isDelivered ? 'primary' : 'secondary'}
            testID="done-button"
            onPress={onDone}
          />
        </ControlRow>
      </ExportLayout>
    </ExportScaffold>
  );
}

const styles = StyleSheet.create({
  playTarget: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  pausedScrim: { backgroundColor: DARK_PALETTE.videoControl },
  summaryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
});

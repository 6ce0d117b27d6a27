import Link2 from 'lucide-react-native/icons/link-2';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { ConfirmDialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { getVideoDurationMs, hasSegments, isFinished } from '@/domain/project-selectors';
import { DeleteDialog } from '@/features/projects/delete-dialog';
import { type CardStatus, ProjectCard } from '@/features/projects/project-card';
import { getProjectTitle } from '@/features/projects/project-names';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecordStore } from '@/store/use-records';
import { formatByteCount, formatMinutesSeconds } from '@/utils/format';
import { tryOperation } from '@/utils/log-error';

import { deleteOriginalSegments } from './storage-actions';
import type { ProjectUsage } from './storage-usage';

function describeKind({ project, post }: ProjectUsage): string {
  if (post) return 'Posted';
  return isFinished(project) ? 'Finished' : 'Draft';
}

function getSharingStatus({ sharedSourceByteCount }: ProjectUsage): CardStatus | undefined {
  if (sharedSourceByteCount === 0) return undefined;
  const label = `${formatByteCount(sharedSourceByteCount)} also used elsewhere`;
  return { icon: Link2, label, iconColor: 'secondaryText', textColor: 'secondaryText' };
}

function describeSegmentDeletion({
  exclusiveSourceByteCount,
  sharedSourceByteCount,
}: ProjectUsage): string {
  const freedSize =
    exclusiveSourceByteCount === 0 ? 'no space' : formatByteCount(exclusiveSourceByteCount);
  const message = `The video stays, but can no longer be edited. This frees ${freedSize}.`;
  return sharedSourceByteCount === 0
    ? message
    : `${message} ${formatByteCount(sharedSourceByteCount)} is kept for your other videos, music or GIFs.`;
}

interface StorageRowProps {
  usage: ProjectUsage;
  onChange(): void;
}

export function StorageRow({ usage, onChange }: StorageRowProps): ReactElement {
  const { fileStorage } = useServices();
  const store = useRecordStore();
  const palette = usePalette();
  const [dialog, setDialog] = useState<'project' | 'clips' | null>(null);
  const { project, post, byteCount, exclusiveSourceByteCount } = usage;
  const title = getProjectTitle(project);
  const hasOriginalSegments = hasSegments(project) && (post !== undefined || isFinished(project));

  async function deleteSegments(): Promise<void> {
    const hasVideo = await tryOperation('Deleting original clips', () =>
      deleteOriginalSegments(fileStorage, store, project.id),
    );
    if (!hasVideo)
      displayNotice(
        'This video is missing, so its clips were kept. Export it again first.',
        'warning',
      );
    onChange();
  }

  return (
    <>
      <ProjectCard
        project={project}
        post={post}
        details={[
          formatByteCount(byteCount),
          describeKind(usage),
          formatMinutesSeconds(getVideoDurationMs(project)),
        ]}
        status={getSharingStatus(usage)}
        testID="storage-card"
        accessory={
          <IconButton icon={Trash} label={`Delete ${title}`} onPress={() => setDialog('project')} />
        }
        footer={
          hasOriginalSegments && (
            <Touchable
              aria-label={`Delete original clips of ${title}`}
              testID="delete-clips-button"
              style={[styles.footer, { borderColor: palette.hairline }]}
              onPress={() => setDialog('clips')}>
              <AppText variant="detail" color="accentText">
                Delete original clips
              </AppText>
              <AppText variant="footnote" color="secondaryText" isNumeric>
                {`Frees ${formatByteCount(exclusiveSourceByteCount)}`}
              </AppText>
            </Touchable>
          )
        }
      />
      {dialog === 'project' && (
        <DeleteDialog project={project} onDeleted={onChange} onDismiss={() => setDialog(null)} />
      )}
      {dialog === 'clips' && (
        <ConfirmDialog
          title="Delete original clips?"
          message={describeSegmentDeletion(usage)}
          confirmLabel="Delete"
          onConfirm={() => void deleteSegments()}
          onDismiss={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm + SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

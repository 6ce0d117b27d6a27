import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef } from 'react';
import { Platform } from 'react-native';

import { hasFile } from '@/services/file-operations';
import { type Services, useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { getSourcePath, type OutgoingVideo, sendVideoFile } from './outgoing-video';
import { MISSING_VIDEO_MESSAGE } from './save-messages';
import { VideoActionButton, type VideoActionLayout } from './video-action-button';

const SHARE_ICON = Platform.OS === 'android' ? Share2 : Share;

/** Resolves with null when the share sheet has closed, or with why it did not open. */
async function shareVideo(
  { fileStorage, shareSheet }: Services,
  store: RecordStore,
  video: OutgoingVideo,
): Promise<string | null> {
  const releaseFile = store.retainFiles([video.videoUri]);
  try {
    if (!(await shareSheet.isAvailable())) return 'Sharing is not available on this device.';
    if (!(await hasFile(fileStorage, getSourcePath(video)))) return MISSING_VIDEO_MESSAGE;
    // On Android the receiving app can read the file after the sheet has closed.
    await sendVideoFile(fileStorage, video, (path) => shareSheet.shareVideo(path), {
      keepsCopy: true,
    });
    return null;
  } catch (error) {
    logError(`Sharing ${video.videoUri}`, error);
    return 'Could not share this video. Check that this device has free space and try again.';
  } finally {
    releaseFile();
  }
}

interface ShareButtonProps extends VideoActionLayout {
  video: OutgoingVideo;
  /** Called when the sheet has closed, or has failed to open. */
  onSettled?(hasOpened: boolean): void;
}

export function ShareButton({ video, onSettled, ...layout }: ShareButtonProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const isSharingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    const failureMessage = await shareVideo(services, store, video);
    isSharingRef.current = false;
    if (failureMessage !== null) displayNotice(failureMessage, 'warning');
    onSettled?.(failureMessage === null);
  }

  return (
    <VideoActionButton
      {...layout}
      label="Share"
      icon={SHARE_ICON}
      testID="share-button"
      onPress={() => void handlePress()}
    />
  );
}

import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useRef } from 'react';
import { Platform } from 'react-native';

import { Button, type ButtonProps } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { type Services, useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import type { RecordStore } from '@/store/record-store';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { MISSING_VIDEO_MESSAGE } from './save-messages';

const SHARE_ICON = Platform.OS === 'android' ? Share2 : Share;

/** Resolves when the share sheet has closed, or the user has been told why it did not open. */
async function shareVideo(
  { fileStorage, shareSheet }: Services,
  store: RecordStore,
  videoPath: string,
): Promise<void> {
  const releaseFile = store.retainFiles([videoPath]);
  try {
    if (!(await shareSheet.isAvailable())) {
      displayNotice('Sharing is not available on this device.', 'warning');
    } else if ((await fileStorage.getByteCount(videoPath)) === null) {
      displayNotice(MISSING_VIDEO_MESSAGE, 'warning');
    } else {
      await shareSheet.shareVideo(videoPath);
    }
  } catch (error) {
    logError(`Sharing ${videoPath}`, error);
    displayNotice('Could not share this video. Try again.', 'warning');
  } finally {
    releaseFile();
  }
}

interface ShareButtonProps extends Pick<ButtonProps, 'style'> {
  /** A project's `outputUri` or a post's `videoUri`. */
  videoPath: string;
  /** `rail` is a round button with a caption, for use over video. */
  variant: 'button' | 'rail';
  /** Called when the sheet has closed, or has failed to open. */
  onSettled?(): void;
}

export function ShareButton({
  videoPath,
  variant,
  style,
  onSettled,
}: ShareButtonProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const isSharingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    await shareVideo(services, store, videoPath);
    isSharingRef.current = false;
    onSettled?.();
  }

  const buttonProps = {
    label: 'Share',
    icon: SHARE_ICON,
    style,
    testID: 'share-button',
    onPress: () => void handlePress(),
  };
  return variant === 'rail' ? (
    <IconButton {...buttonProps} variant="video" caption="Share" />
  ) : (
    <Button {...buttonProps} variant="secondary" />
  );
}

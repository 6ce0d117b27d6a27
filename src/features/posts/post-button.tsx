import Check from 'lucide-react-native/icons/check';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import type { ReactElement } from 'react';

import { MISSING_VIDEO_MESSAGE } from '@/features/export/save-messages';
import { VideoActionButton, type VideoActionLayout } from '@/features/export/video-action-button';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { convertToRenderError } from '@/pipeline/render-error';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { createPost } from './post-actions';

interface PostButtonProps extends VideoActionLayout {
  projectId: string;
  isPosted?: boolean;
  onPosted?(): void;
}

/** Posts the project's finished video once, and then shows Home's Posts tab. */
export function PostButton({
  projectId,
  isPosted,
  onPosted,
  ...layout
}: PostButtonProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const { continueToScreen } = useScreenNavigation();

  async function postVideo(): Promise<void> {
    try {
      if (await createPost(services, store, projectId)) {
        services.haptics.playPattern('success');
        displayNotice('Posted to your profile.', 'success');
      }
      onPosted?.();
      continueToScreen('/', { tab: 'videos' });
    } catch (error) {
      logError('Posting', error);
      const isMissing = convertToRenderError(error, 'readFailed').code === 'fileMissing';
      displayNotice(
        isMissing ? MISSING_VIDEO_MESSAGE : 'Could not post this video. Try again.',
        'warning',
      );
    }
  }

  return (
    <VideoActionButton
      {...layout}
      label={isPosted ? 'View on Profile' : 'Post to Profile'}
      icon={isPosted ? Check : SquarePlus}
      testID="post-button"
      onPress={() => void postVideo()}
    />
  );
}

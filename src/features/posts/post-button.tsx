import Check from 'lucide-react-native/icons/check';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { useFileUri } from '@/hooks/use-file-uri';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { convertToRenderError } from '@/pipeline/render-error';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecords, useRecordStore } from '@/store/use-records';
import { logError } from '@/utils/log-error';

import { createPost, findCurrentPost } from './post-actions';

function describePostError(error: unknown): string {
  switch (convertToRenderError(error, 'writeFailed').code) {
    case 'insufficientSpace':
      return 'There isn’t enough space to post this video. Free up some space and try again.';
    case 'fileMissing':
      return 'This video is no longer on this device. Go back and export it again.';
    default:
      return 'Could not post this video. Check that this device has free space and try again.';
  }
}

interface PostButtonProps extends Pick<ButtonProps, 'style'> {
  projectId: string;
}

/** Posts the project's finished video once, and then shows Home's Videos tab. */
export function PostButton({ projectId, style }: PostButtonProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const { continueToScreen } = useScreenNavigation();
  const [isPosting, setIsPosting] = useState(false);
  const post = useRecords((records) => findCurrentPost(records, projectId));
  const { isMissing } = useFileUri(post?.videoUri ?? null);
  const isPosted = post !== undefined && !isMissing;

  async function postVideo(): Promise<void> {
    setIsPosting(true);
    try {
      if (await createPost(services, store, projectId)) {
        services.haptics.playPattern('success');
        displayNotice('Posted to your profile.', 'success');
      }
      continueToScreen('/', { tab: 'videos' });
    } catch (error) {
      logError('Posting', error);
      displayNotice(describePostError(error), 'warning');
    } finally {
      setIsPosting(false);
    }
  }

  return (
    <Button
      label={isPosted ? 'View on Profile' : 'Post to Profile'}
      icon={isPosted ? Check : SquarePlus}
      variant="secondary"
      isBusy={isPosting}
      testID="post-button"
      style={style}
      onPress={() => void postVideo()}
    />
  );
}

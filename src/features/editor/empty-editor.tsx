import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { EditorHeader } from './editor-header';

export function EmptyEditor({ projectId }: { projectId: string }): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <>
      <EditorHeader projectId={projectId} canExport={false} />
      <MessageState
        icon={Film}
        title="No clips"
        message="Add a clip, or bring yours back with the arrows above.">
        <Button
          label="Add Clip"
          testID="add-clip-button"
          onPress={() => openScreen('/camera', { projectId })}
        />
      </MessageState>
    </>
  );
}

import { memo, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { HistoryButtons } from '@/components/history-buttons';
import { ScreenHeader } from '@/components/screen-header';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

interface EditorHeaderProps {
  projectId: string;
  canExport: boolean;
}

export const EditorHeader = memo(function EditorHeader({
  projectId,
  canExport,
}: EditorHeaderProps): ReactElement {
  const { openScreen, closeScreen } = useScreenNavigation();
  return (
    <ScreenHeader
      title="Edit"
      onBack={closeScreen}
      toolbar={<HistoryButtons projectId={projectId} />}>
      <Button
        label="Export"
        isCompact
        testID="export-button"
        disabled={!canExport}
        onPress={() => openScreen('/export', { projectId })}
      />
    </ScreenHeader>
  );
});

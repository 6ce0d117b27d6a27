import Copy from 'lucide-react-native/icons/copy';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Sheet, SheetItem } from '@/components/sheet';
import { hasSegments, isFinished } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecordStore } from '@/store/use-records';

import { DeleteDialog } from './delete-dialog';
import { duplicateProject } from './duplicate-project';
import { getProjectTitle } from './project-names';
import { RenameDialog } from './rename-dialog';

interface ProjectMenuProps {
  project: Project;
  onConfirmDelete?(): void;
  onClose(): void;
  /** Items above Rename, Duplicate and Delete. */
  children?: ReactNode;
}

export function ProjectMenu({
  project,
  onConfirmDelete,
  onClose,
  children,
}: ProjectMenuProps): ReactElement {
  const { createId } = useServices();
  const store = useRecordStore();
  const { continueToScreen } = useScreenNavigation();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  function handleDuplicate(): void {
    onClose();
    void duplicateProject(store, project, createId);
    displayNotice('Added a copy to Drafts.', 'success');
    continueToScreen('/', { tab: 'drafts' });
  }

  if (dialog === 'rename') return <RenameDialog project={project} onClose={onClose} />;
  if (dialog === 'delete') {
    return <DeleteDialog project={project} onConfirm={onConfirmDelete} onDismiss={onClose} />;
  }
  return (
    <Sheet title={getProjectTitle(project)} onClose={onClose}>
      {children}
      <SheetItem
        icon={TextCursorInput}
        label="Rename"
        testID="rename-button"
        onPress={() => setDialog('rename')}
      />
      {hasSegments(project) && (
        <SheetItem
          icon={Copy}
          label="Duplicate"
          testID="duplicate-button"
          onPress={handleDuplicate}
        />
      )}
      <SheetItem
        icon={Trash}
        label="Delete"
        color="accentText"
        testID={isFinished(project) ? 'delete-button' : 'delete-draft-button'}
        onPress={() => setDialog('delete')}
      />
    </Sheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Dialog, DialogButtons } from '@/components/dialog';
import { TextField } from '@/components/text-field';
import type { Project } from '@/domain/records';
import { useRecordStore } from '@/store/use-records';
import { createTextSchema } from '@/utils/text-schema';

import { getProjectTitle, MAX_PROJECT_NAME_LENGTH, renameProject } from './project-names';

const formSchema = z.object({ name: createTextSchema(MAX_PROJECT_NAME_LENGTH) });

interface RenameDialogProps {
  project: Project;
  onClose(): void;
}

export function RenameDialog({ project, onClose }: RenameDialogProps): ReactElement {
  const store = useRecordStore();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: project.name ?? '' },
    mode: 'onChange',
  });
  const submitForm = handleSubmit(({ name }) => {
    void renameProject(store, project, name);
    onClose();
  });

  return (
    <Dialog
      title="Rename"
      message="The video is saved and shared under this name."
      onDismiss={onClose}>
      <TextField
        control={control}
        name="name"
        label="Name"
        maxCharacterCount={MAX_PROJECT_NAME_LENGTH}
        placeholder={getProjectTitle({ ...project, name: null })}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        testID="project-name-input"
        onSubmitEditing={() => void submitForm()}
      />
      <DialogButtons confirmLabel="Save" onConfirm={() => void submitForm()} onCancel={onClose} />
    </Dialog>
  );
}

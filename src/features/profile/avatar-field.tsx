import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';
import { tryDeleteFile } from '@/services/file-operations';
import { useServices } from '@/services/services';
import { displayNotice } from '@/store/notice-store';
import { useRecordStore } from '@/store/use-records';
import { tryOperation } from '@/utils/log-error';

import { Avatar } from './avatar';
import { importAvatar, selectProfile } from './profile-actions';
import type { ProfileFields } from './profile-schema';

interface AvatarFieldProps {
  control: Control<ProfileFields>;
  isImporting: boolean;
  onImportingChange(isImporting: boolean): void;
}

export function AvatarField({
  control,
  isImporting,
  onImportingChange,
}: AvatarFieldProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const { value: avatarUri, onChange } = useController({ control, name: 'avatarUri' }).field;

  // The store deletes only files that a record referred to, so an unsaved avatar is deleted here.
  useEffect(
    () => () => {
      if (avatarUri === null || avatarUri === selectProfile(store.getState()).avatarUri) return;
      void tryDeleteFile(services.fileStorage, avatarUri);
    },
    [avatarUri, services, store],
  );

  async function chooseAvatar(): Promise<void> {
    onImportingChange(true);
    const hasSucceeded = await tryOperation('Importing the avatar', async () => {
      const path = await importAvatar(services);
      if (path !== null) onChange(path);
    });
    onImportingChange(false);
    if (!hasSucceeded) displayNotice('Could not use that photo. Try another one.', 'warning');
  }

  return (
    <View style={styles.field}>
      <Avatar path={avatarUri} size={96} />
      <View style={styles.buttonRow}>
        <Button
          label={avatarUri === null ? 'Add Photo' : 'Change Photo'}
          icon={ImagePlus}
          variant="secondary"
          isCompact
          isBusy={isImporting}
          testID="avatar-button"
          onPress={() => void chooseAvatar()}
        />
        {avatarUri !== null && (
          <Button
            label="Remove"
            aria-label="Remove photo"
            variant="secondary"
            isCompact
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.md },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});

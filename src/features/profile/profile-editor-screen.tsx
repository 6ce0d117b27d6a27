import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { useRecords, useRecordStore } from '@/store/use-records';

import { AvatarField } from './avatar-field';
import { saveProfile, selectProfile } from './profile-actions';
import {
  MAX_BIO_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  type ProfileFields,
  profileFormSchema,
} from './profile-schema';
import { useFocusedFieldScroll } from './use-focused-field-scroll';

export function ProfileEditorScreen(): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const { closeScreen } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, handleViewportLayout, getFieldProps } = useFocusedFieldScroll();
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'closing'>('editing');
  const [isImportingAvatar, setIsImportingAvatar] = useState(false);
  const { displayName, bio, avatarUri } = useRecords(selectProfile);
  const { control, formState, handleSubmit, setFocus } = useForm<ProfileFields>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName, bio, avatarUri },
    mode: 'onChange',
  });

  // Covers the header's button, Android's Back button and the iOS swipe.
  usePreventRemove(formState.isDirty && status !== 'closing', () => {
    Keyboard.dismiss();
    setStatus('confirmingDiscard');
  });
  // An effect, so that the guard is off before the screen closes.
  useEffect(() => {
    if (status === 'closing') closeScreen();
  }, [status, closeScreen]);

  const submitForm = handleSubmit((fields) => {
    // After a failed write, the store keeps the values and tells the user.
    void saveProfile(services, store, fields);
    setStatus('closing');
  });

  return (
    <Screen>
      <ScreenHeader title="Edit Profile" onBack={closeScreen}>
        <Button
          label="Save"
          isCompact
          disabled={isImportingAvatar}
          testID="save-profile-button"
          onPress={() => void submitForm()}
        />
      </ScreenHeader>
      {/* Android needs the padding too: an edge-to-edge window is not resized by the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.fill}>
        <ScrollView
          ref={scrollViewRef}
          testID="profile-form"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
          onLayout={handleViewportLayout}>
          <AvatarField
            control={control}
            isImporting={isImportingAvatar}
            onImportingChange={setIsImportingAvatar}
          />
          <TextField
            control={control}
            name="displayName"
            label="Display name"
            maxCharacterCount={MAX_DISPLAY_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('bio')}
            {...getFieldProps('displayName')}
          />
          <TextField
            control={control}
            name="bio"
            label="Bio"
            maxCharacterCount={MAX_BIO_LENGTH}
            placeholder="A few words about you"
            multiline
            {...getFieldProps('bio')}
          />
          <AppText variant="footnote" color="secondaryText" isCentered>
            Your profile stays on this device.
          </AppText>
        </ScrollView>
      </KeyboardAvoidingView>
      {status === 'confirmingDiscard' && (
        <ConfirmDialog
          title="Discard your changes?"
          message="Your profile stays as it was."
          confirmLabel="Discard"
          onConfirm={() => setStatus('closing')}
          onDismiss={() => setStatus('editing')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: { gap: SPACING.md, padding: SPACING.md },
});

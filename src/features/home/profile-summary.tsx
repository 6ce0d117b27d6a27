import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { Avatar } from '@/features/profile/avatar';
import { selectProfile } from '@/features/profile/profile-actions';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useRecords } from '@/store/use-records';
import { formatCount } from '@/utils/format';

export const ProfileSummary = memo(function ProfileSummary(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const palette = usePalette();
  const { displayName, avatarUri, bio } = useRecords(selectProfile);
  const posts = useRecords((records) => records.posts);
  const likeCount = posts.reduce((sum, post) => sum + post.likeCount, 0);

  return (
    <View style={styles.summary}>
      <View style={styles.identityRow}>
        <Avatar path={avatarUri} size={MIN_TARGET_SIZE} />
        <View style={styles.identity}>
          <AppText isBold testID="profile-name">
            {displayName}
          </AppText>
          <AppText variant="footnote" color="secondaryText" isNumeric testID="profile-counts">
            {`${formatCount(posts.length, 'post')} · ${formatCount(likeCount, 'like')}`}
          </AppText>
        </View>
        <Touchable
          aria-label="Edit Profile"
          testID="edit-profile-button"
          style={styles.editTarget}
          onPress={() => openScreen('/profile')}>
          <View style={[styles.editPill, { backgroundColor: palette.surface }]}>
            <AppText variant="footnote" isBold>
              Edit Profile
            </AppText>
          </View>
        </Touchable>
      </View>
      {bio !== '' && (
        <AppText variant="detail" testID="profile-bio">
          {bio}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md - SPACING.xxs,
    paddingBottom: SPACING.sm,
  },
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xs },
  identity: { flex: 1 },
  editTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  editPill: {
    paddingHorizontal: SPACING.sm + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});

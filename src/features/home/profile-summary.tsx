import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';
import { Avatar } from '@/features/profile/avatar';
import { selectProfile } from '@/features/profile/profile-actions';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useRecords } from '@/store/use-records';
import { formatCount } from '@/utils/format';

/** A bio of line breaks must not push the tabs off the screen. */
const MAX_BIO_LINE_COUNT = 8;

/** The toast covers the avatar's row, so that row holds no control. */
export const ProfileSummary = memo(function ProfileSummary(): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { displayName, avatarUri, bio } = useRecords(selectProfile);
  const posts = useRecords((records) => records.posts);
  const likeCount = posts.reduce((sum, post) => sum + post.likeCount, 0);

  return (
    <View style={styles.summary}>
      <View style={styles.identityRow}>
        <Avatar path={avatarUri} size={72} />
        <View style={styles.identity}>
          <AppText variant="heading" testID="profile-name">
            {displayName}
          </AppText>
          <AppText variant="detail" color="secondaryText" isNumeric testID="profile-counts">
            {`${formatCount(posts.length, 'post')} · ${formatCount(likeCount, 'like')}`}
          </AppText>
        </View>
      </View>
      {bio !== '' && (
        <AppText variant="detail" numberOfLines={MAX_BIO_LINE_COUNT} testID="profile-bio">
          {bio}
        </AppText>
      )}
      <Button
        label="Edit Profile"
        variant="secondary"
        isCompact
        testID="edit-profile-button"
        onPress={() => openScreen('/profile')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.sm + SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  identityRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  identity: { flex: 1, gap: SPACING.xxs },
});

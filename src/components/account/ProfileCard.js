import { initialsOf } from '@tallyho/rules/teams';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { AppText, Card, IconButton, Row, Stack } from '../base/index.js';
import { ProfileModal } from './ProfileModal.js';

export function ProfileCard({ user }) {
  const [editing, setEditing] = useState(false);
  return (
    <Card stripe>
      <Row gap={12}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color={colors.white} allowFontScaling={false}>
            {initialsOf(user.displayName)}
          </AppText>
        </View>
        <Stack fill gap={0}>
          <AppText role="heading" aria-level={2} variant="heading">
            {user.displayName}
          </AppText>
          <AppText variant="caption">{user.email}</AppText>
        </Stack>
        <IconButton icon="pencil" label="Edit profile" color={colors.primary} onPress={() => setEditing(true)} />
      </Row>
      {editing && <ProfileModal user={user} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
});

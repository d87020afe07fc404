import { initialsOf } from '@tallyho/rules/teams';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { ActionRow, AppText, Card, CardHeading, IconButton, Row, Stack } from '../base/index.js';
import { ProfileModal } from './ProfileModal.js';

export function ProfileCard({ user }) {
  const [editing, setEditing] = useState(false);
  return (
    <Card stripe>
      <ActionRow
        least={200}
        actions={
          <IconButton icon="pencil" label="Edit profile" color={colors.primary} onPress={() => setEditing(true)} />
        }
      >
        <Row gap={12}>
          <View aria-hidden style={styles.avatar}>
            <AppText variant="title" color={colors.white} allowFontScaling={false}>
              {initialsOf(user.displayName)}
            </AppText>
          </View>
          <Stack fill>
            <CardHeading title={user.displayName} caption={user.email} />
          </Stack>
        </Row>
      </ActionRow>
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

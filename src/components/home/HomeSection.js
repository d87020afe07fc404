import { StyleSheet } from 'react-native';
import { TOUCH, colors, radii } from '../../theme.js';
import { AppText, GroupPill, Icon, Row, Stack, Tappable } from '../base/index.js';

/** `link` is `{title, onPress}`, the way to the whole list. `emptyText` shows when it is given. */
export function HomeSection({ title, link, emptyText, children }) {
  return (
    <Stack>
      <Row wrap gap={0} style={styles.header}>
        <Stack>
          <GroupPill text={title} />
        </Stack>
        {link && (
          <Tappable onPress={link.onPress} style={styles.link}>
            <AppText variant="strong" color={colors.white}>
              {link.title}
            </AppText>
            <Icon name="chevron-right" color={colors.accent} />
          </Tappable>
        )}
      </Row>
      {children}
      {Boolean(emptyText) && (
        <AppText color={colors.white} style={styles.empty}>
          {emptyText}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH, alignContent: 'center', justifyContent: 'space-between', marginBottom: -5 },
  link: { minHeight: TOUCH, paddingLeft: 8, flexDirection: 'row', alignItems: 'center' },
  empty: {
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.glassBorder,
    backgroundColor: colors.shadow,
  },
});

import { formatCount } from '@tallyho/rules/text';
import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme.js';
import { AppText, Row, Stack } from '../base/index.js';

function Count({ count, label, color }) {
  const figure = formatCount(count);
  return (
    <Stack gap={0} accessible role="group" aria-label={`${figure} ${label}`} style={styles.count}>
      <AppText variant="title" color={count > 0 ? color : colors.textSecondary}>
        {figure}
      </AppText>
      <AppText variant="overline">{label}</AppText>
    </Stack>
  );
}

export const ImportCounts = ({ counts: { ready, repeats, problems }, readyLabel = 'ready' }) => (
  <Row wrap gap={6}>
    <Count count={ready} label={readyLabel} color={colors.primary} />
    <Count count={repeats} label={repeats === 1 ? 'repeat' : 'repeats'} color={colors.text} />
    <Count count={problems} label={problems === 1 ? 'problem' : 'problems'} color={colors.danger} />
  </Row>
);

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 8,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSoft,
  },
});

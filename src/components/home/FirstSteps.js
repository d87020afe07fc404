import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors } from '../../theme.js';
import { AppText, Columns, Icon, Row, Stack } from '../base/index.js';

const STEPS = [
  { title: 'Plan', text: 'Add rounds, write or import questions, and check the teams in.' },
  { title: 'Host', text: 'Pair the TV, then present and score from your phone.' },
  { title: 'Share', text: 'Post the podium. The league table follows by itself.' },
];

/** How a night goes, for someone who has not run one yet. */
export function FirstSteps() {
  const { isWide } = useLayout();
  return (
    <Columns count={isWide ? 3 : 1} gap={0}>
      {STEPS.map(({ title, text }, index) => (
        <Row key={title} gap={12} style={styles.step}>
          <Icon name={`numeric-${index + 1}-circle`} size={36} color={colors.accent} />
          <Stack fill gap={2}>
            <AppText variant="heading" color={colors.white}>
              {title}
            </AppText>
            <AppText color={colors.white}>{text}</AppText>
          </Stack>
        </Row>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', padding: 10 },
});

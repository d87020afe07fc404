import { formatStart } from '@tallyho/rules/dates';
import { MAIN_PATH, STATUS_LABELS } from '@tallyho/rules/eventStates';
import { sizeOf } from '@tallyho/rules/events';
import { wallClockOf } from '@tallyho/rules/wallClock';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors } from '../../theme.js';
import { describeSize } from '../../utils/eventText.js';
import { AppText, Button, Card, Notice, Row, Stack } from '../base/index.js';
import { SeasonNotice } from './SeasonNotice.js';

const STEP_TITLES = { scheduled: 'Schedule', live: 'Go live', scoringClosed: 'Close scoring', completed: 'Complete' };

/** How far an event has come, and its owner's next step. `steps` is from `useStatusSteps`. */
export function StatusCard({ event, steps, children }) {
  const { fontScale } = useLayout();
  const isOwner = event.role === 'owner';
  const stage = MAIN_PATH.indexOf(event.status);
  const next = isOwner && stage >= 0 && MAIN_PATH[stage + 1];
  return (
    <Card>
      <Row gap={4}>
        {MAIN_PATH.map((status, place) => (
          <View key={status} style={[styles.stage, place <= stage && styles.reached]} />
        ))}
      </Row>
      <Stack gap={2}>
        <Row wrap>
          <Stack gap={0} style={[styles.summary, { flexBasis: 110 * fontScale }]}>
            <AppText role="heading" aria-level={2} variant="heading">
              {STATUS_LABELS[event.status]}
            </AppText>
            <AppText variant="label">{formatStart(event)}</AppText>
            <AppText variant="label">{event.venueName}</AppText>
          </Stack>
          {Boolean(next) && (
            <Button
              // On the night, the main actions are scoring and the remote.
              variant={event.status === 'live' ? 'quiet' : 'primary'}
              title={STEP_TITLES[next]}
              busy={steps.busy}
              onPress={() => steps.moveTo(next)}
              style={styles.step}
            />
          )}
        </Row>
        <AppText variant="caption">{describeSize(sizeOf(event))}</AppText>
      </Stack>
      {steps.error?.split('\n').map((line) => (
        <Notice key={line} text={line} />
      ))}
      {isOwner && <SeasonNotice date={wallClockOf(event).date} leagueId={event.leagueId} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  summary: { flexGrow: 100, flexShrink: 1 },
  step: { flexGrow: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { STATUS_LABELS, canPresent } from '@tallyho/rules/eventStates';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useKeepPictures } from '../../hooks/usePictures.js';
import { useBoard, useBoardEvent, useScoreboard } from '../../hooks/useScoreboard.js';
import { widths } from '../../theme.js';
import { Button, EmptyState, PageFrame, Stack } from '../base/index.js';
import { FixesBanner } from './FixesBanner.js';
import { ScoringDesk } from './ScoringDesk.js';
import { ScoringModals } from './ScoringModals.js';
import { StatusNotice } from './StatusNotice.js';
import { StatusSteps } from './StatusSteps.js';

/** The marks keep this much room. Where the screen has less, as on a phone held sideways, the page scrolls. */
const LEAST_ROOM = 420;
const MORE_AT_DOUBLE_TEXT = 300;
const TOP_BAR_ROOM = 100;
const inBrowser = Platform.OS === 'web';

function NothingToScore({ event }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title="Nothing to score yet"
      message="Scoring opens once the event is scheduled, with its rounds and teams."
    >
      {event.role === 'owner' && (
        <Button
          title="Open the event"
          onPress={() => navigation.navigate('Event', { eventId: event.id }, { pop: true })}
        />
      )}
    </EmptyState>
  );
}

/** It takes no props, so a mark never redraws it: each part follows the scoreboard for itself. */
export const ScoringPage = memo(function ScoringPage() {
  const navigation = useNavigation();
  const board = useScoreboard();
  const event = useBoardEvent();
  const correcting = useBoard((state) => state.correcting);
  const { isPhone, height, fontScale } = useLayout();
  const leastRoom = LEAST_ROOM + (isPhone ? MORE_AT_DOUBLE_TEXT * (fontScale - 1) : 0);
  // A browser's window shrinks under its keyboard, and a new frame then would throw away an open form.
  const needsScrollingFrame = !inBrowser && height < leastRoom + TOP_BAR_ROOM;
  const isReady = event.status !== 'draft' && event.teams.length > 0 && event.rounds.length > 0;
  const title = correcting ? 'Correct a score' : 'Scoring';
  const goTo = (screen) => () => navigation.navigate(screen, { eventId: event.id }, { pop: true });
  const presentable = canPresent(event.status) && !correcting;
  useKeepPictures(event);
  useKeepAwake();
  return (
    <PageFrame
      tight
      scroll={needsScrollingFrame}
      maxWidth={widths.grid}
      title={isPhone ? title : `${event.title} · ${title}`}
      badge={STATUS_LABELS[event.status] + (event.role === 'coHost' ? ' · Co-host' : '')}
      actions={[
        presentable && { icon: 'remote', label: 'Remote', onPress: goTo('Remote') },
        presentable && !isPhone && { icon: 'monitor', label: 'Present on this device', onPress: goTo('Present') },
        isReady && { icon: 'dots-horizontal', label: 'More', onPress: () => board.open('more') },
      ]}
    >
      <View style={[styles.fill, inBrowser && styles.scrollsIfShort]}>
        <Stack
          gap={isPhone ? 8 : 10}
          style={needsScrollingFrame ? { height: leastRoom } : [styles.fill, { minHeight: leastRoom }]}
        >
          {isReady ? (
            <StatusSteps eventId={event.id}>
              {correcting ? <FixesBanner /> : <StatusNotice />}
              <ScoringDesk />
              <ScoringModals />
            </StatusSteps>
          ) : (
            <NothingToScore event={event} />
          )}
        </Stack>
      </View>
    </PageFrame>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollsIfShort: { overflowY: 'auto', margin: -8, padding: 8 },
});

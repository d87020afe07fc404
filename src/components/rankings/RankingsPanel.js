import { isRoundMarked } from '@tallyho/rules/marking';
import { StyleSheet } from 'react-native';
import { useBoard, useIsTieBreakDue, useScoreboard } from '../../hooks/useScoreboard.js';
import { colors } from '../../theme.js';
import { AppText, Button, Card, ModalFrame, Notice } from '../base/index.js';
import { StatusButton } from '../scoring/StatusButton.js';
import { RankingList } from './RankingList.js';

const useTitle = () =>
  useBoard(({ event, correcting }) => {
    if (correcting) return 'Rankings with your fixes';
    return { live: 'Live rankings', completed: 'Final rankings' }[event.status] ?? 'Rankings';
  });

function TieBreakOffer() {
  const board = useScoreboard();
  if (!useIsTieBreakDue()) return null;
  return (
    <Notice tone="warning" icon="scale-balance" text="Totals on the podium are equal" style={styles.offer}>
      <Button title="Tie-break" onPress={() => board.open('tieBreak')} />
    </Notice>
  );
}

/** Beside the marks, on a wide screen. */
export function RankingsPanel({ width }) {
  return (
    <Card style={[styles.panel, { width }]}>
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {useTitle()}
      </AppText>
      <RankingList />
      <TieBreakOffer />
    </Card>
  );
}

/** The same, risen from the bottom of a phone. In the last round it also ends the night. */
export function RankingsSheet({ onClose }) {
  const isEnding = useBoard(
    ({ event, rankings }) => event.status !== 'completed' && isRoundMarked(rankings, event.rounds.length - 1),
  );
  return (
    <ModalFrame sheet scroll={false} title={useTitle()} onClose={onClose}>
      <RankingList />
      <TieBreakOffer />
      {isEnding && <StatusButton variant="accent" />}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: 0, gap: 0 },
  title: { paddingVertical: 16, borderBottomWidth: 1, borderBottomColor: colors.border },
  offer: { marginTop: 8 },
});

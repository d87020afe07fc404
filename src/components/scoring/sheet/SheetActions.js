import { sheetEdits } from '@tallyho/rules/cells';
import { teamsMissing } from '@tallyho/rules/marking';
import { isRoundDone, teamAfter } from '@tallyho/rules/markingOrder';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../../hooks/useLayout.js';
import { useBoard, useBoardEvent, useIsLocked, useScoreboard } from '../../../hooks/useScoreboard.js';
import { roundScoreOf } from '../../../services/scoring/scoreboard.js';
import { Button, Row } from '../../base/index.js';
import { NextStepButton } from '../NextStepButton.js';
import { UndoButton } from '../UndoButton.js';

/** A team that seems to have gone is still offered once, since it may only be late. */
const isLastSheet = (state, teamId, round) =>
  roundScoreOf(state, teamId, round) === null
    ? isRoundDone(state.rankings, round.index)
    : teamsMissing(state.rankings, round.index).length === 0;

export const SheetActions = memo(function SheetActions({ team, round, onPickTeam }) {
  const { teamId } = team;
  const board = useScoreboard();
  const event = useBoardEvent();
  const locked = useIsLocked();
  const wraps = useLayout().hasLargeText;
  const style = wraps ? styles.wrapping : styles.button;
  const isDone = useBoard((state) => isLastSheet(state, teamId, round));

  function markAll(correct) {
    const entries = [...board.entriesOf(), ...board.entriesOf(teamId)];
    const label = `${team.name}, all ${correct ? 'right' : 'wrong'}`;
    board.record(sheetEdits(event, round, teamId, entries, correct), label, { teamId, round });
  }

  const nextTeam = () => onPickTeam(board.nextSheet(round, teamId) ?? teamAfter(event.teams, teamId, Boolean) ?? team);
  const onward = <Button title="Next team" onPress={nextTeam} style={style} />;

  return (
    <Row wrap={wraps} gap={6}>
      {!locked && (
        <>
          <UndoButton />
          <Button eager variant="quiet" title="All wrong" onPress={() => markAll(false)} style={style} />
          <Button eager variant="quiet" title="All right" onPress={() => markAll(true)} style={style} />
        </>
      )}
      {isDone ? <NextStepButton round={round} otherwise={onward} style={style} /> : onward}
    </Row>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 2, paddingVertical: 4 },
  wrapping: { flexGrow: 1 },
});

import { takesNumber } from '@tallyho/rules/cells';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { CursorContext, useCursor, useNewCursor } from '../../../hooks/useCellCursor.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useBoard, useEntry, useScoreboard, useVoidedIds } from '../../../hooks/useScoreboard.js';
import { colors } from '../../../theme.js';
import { Stack } from '../../base/index.js';
import { ReplacedByTotal } from '../ReplacedByTotal.js';
import { TeamList } from '../TeamList.js';
import { AnswerKeypad } from '../cells/AnswerKeypad.js';
import { stepInSheet } from '../cells/steps.js';
import { SheetActions } from './SheetActions.js';
import { SheetHeader } from './SheetHeader.js';
import { SheetRow } from './SheetRow.js';

const ROOM_FOR_TEAMS = 1100;

function Answers({ team, round }) {
  const { teamId } = team;
  const cursor = useCursor();
  const voidedIds = useVoidedIds();
  const list = useRef(null);
  const total = useEntry({ teamId, round });

  useLayoutEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [teamId]);

  // The keypad takes its room from the list, and must not cover the cell that it is for, or a refusal under that.
  function keepCellInSight() {
    const { cell } = cursor.store.getState();
    if (!cell || !takesNumber(cell.part)) return;
    list.current?.scrollToIndex({
      index: round.questionIds.indexOf(cell.question.id),
      viewPosition: 0.7,
      animated: false,
    });
  }

  return (
    <>
      {total && <ReplacedByTotal team={team} round={round} total={total} style={styles.replaced} />}
      <FlatList
        ref={list}
        data={round.questions}
        keyExtractor={(question) => question.id}
        renderItem={({ item: question, index }) => (
          <SheetRow
            team={team}
            round={round}
            question={question}
            number={index + 1}
            voided={voidedIds.includes(question.id)}
          />
        )}
        initialNumToRender={20}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        onLayout={keepCellInSight}
        onContentSizeChange={keepCellInSight}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
        }
      />
    </>
  );
}

/** One team's sheet at a time, for one thumb. */
export function SheetView({ round }) {
  const board = useScoreboard();
  const cursor = useNewCursor(stepInSheet);
  const { width } = useLayout();
  const team = useBoard(({ event, teamId }) => event.teams.find((other) => other.teamId === teamId));

  useLayoutEffect(() => {
    if (!team) board.chooseTeam((board.nextSheet(round) ?? board.store.getState().event.teams[0]).teamId);
  }, [board, round, team]);

  const pickTeam = useCallback(
    ({ teamId }) => {
      cursor.moveTo(null);
      board.chooseTeam(teamId);
    },
    [board, cursor],
  );

  if (!team) return null;
  return (
    <CursorContext value={cursor}>
      <View style={styles.desk}>
        {width >= ROOM_FOR_TEAMS && <TeamList round={round} onPick={pickTeam} style={styles.teams} />}
        <Stack fill gap={6}>
          <Stack fill gap={0}>
            <SheetHeader team={team} round={round} onPickTeam={pickTeam} />
            <Answers team={team} round={round} />
          </Stack>
          <AnswerKeypad>
            <SheetActions team={team} round={round} onPickTeam={pickTeam} />
          </AnswerKeypad>
        </Stack>
      </View>
    </CursorContext>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, flexDirection: 'row', gap: 14 },
  teams: { width: 270, paddingTop: 8, paddingRight: 14, borderRightWidth: 1, borderRightColor: colors.border },
  replaced: { marginVertical: 6 },
});

import { takesNumber } from '@tallyho/rules/cells';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { CursorContext, useNewCursor } from '../../../hooks/useCellCursor.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useBoardEvent, useIsLocked, useVoidedIds } from '../../../hooks/useScoreboard.js';
import { useTeamRows } from '../../../hooks/useTeamRows.js';
import { Stack } from '../../base/index.js';
import { AnswerKeypad } from '../cells/AnswerKeypad.js';
import { stepInGrid } from '../cells/steps.js';
import { FrozenPanes, revealCell } from './FrozenPanes.js';
import { GridFooter } from './GridFooter.js';
import { GridHeader } from './GridHeader.js';
import { GridRow } from './GridRow.js';
import { columnsNear, gridLayout, stretchAt, stretchOf } from './gridLayout.js';

const SCROLLBAR_WIDTH = 16;

/** Each row lies over the next, so that a refusal can hang below it, and all lie under the header. */
function LayeredRow({ index, style, onLayout, children }) {
  return (
    <View onLayout={onLayout} style={[style, { zIndex: -1 - index }]}>
      {children}
    </View>
  );
}

/** Teams down, questions across. */
export function GridView({ round }) {
  const event = useBoardEvent();
  const voidedIds = useVoidedIds();
  const locked = useIsLocked();
  const cursor = useNewCursor(stepInGrid);
  const { isPhone, hasLargeText } = useLayout();
  const { rowHeight, windowing } = useTeamRows(1);
  const list = useRef(null);
  const [room, setRoom] = useState(0);
  const layout = useMemo(
    () => gridLayout({ event, round, voidedIds, room, compact: isPhone, hasLargeText }),
    [event, round, voidedIds, room, isPhone, hasLargeText],
  );

  const [stretch, setStretch] = useState(0);
  // Quick typing outruns the scrolling, and a key must never land on the cell before.
  const cursorStretch = useStore(cursor.store, ({ cell }) => stretchOf(layout, cell?.question?.id));
  const columns = useMemo(() => columnsNear(layout, [stretch, cursorStretch]), [layout, stretch, cursorStretch]);

  const rowOf = (teamId) =>
    Math.max(
      0,
      event.teams.findIndex((team) => team.teamId === teamId),
    );

  function pickTeam({ teamId }) {
    const first = layout.columns.find((column) => !column.voided);
    list.current.scrollToIndex({ index: rowOf(teamId), viewPosition: 0.5, animated: false });
    if (first) cursor.moveTo({ part: first.parts[0], teamId, round, question: first.question });
  }

  // The keypad takes its room from the list, and must not cover the cell that it is for.
  function fit({ nativeEvent }) {
    const { cell } = cursor.store.getState();
    if (nativeEvent.layout.width === 0) return;
    setRoom(nativeEvent.layout.width - (isPhone ? 0 : SCROLLBAR_WIDTH));
    if (cell && takesNumber(cell.part)) revealCell(list.current, rowOf(cell.teamId));
  }

  return (
    <CursorContext value={cursor}>
      <Stack fill onLayout={fit}>
        <FrozenPanes
          ref={list}
          width={layout.width}
          frozenWidth={layout.nameWidth}
          rowHeight={rowHeight}
          onScrollAcross={(scrolled) => setStretch(stretchAt(scrolled))}
          data={event.teams}
          renderItem={({ item }) => (
            <GridRow team={item} round={round} layout={layout} columns={columns} height={rowHeight} />
          )}
          CellRendererComponent={LayeredRow}
          ListHeaderComponent={<GridHeader round={round} layout={layout} height={rowHeight} onPickTeam={pickTeam} />}
          ListFooterComponent={<View style={{ height: rowHeight }} />}
          {...windowing}
        />
      </Stack>
      {!locked && (
        <AnswerKeypad>
          <GridFooter round={round} />
        </AnswerKeypad>
      )}
    </CursorContext>
  );
}

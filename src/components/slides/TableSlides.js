import { PODIUM_PLACES, TEAMS_PER_SLIDE } from '@tallyho/rules/deck';
import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { countOf } from '@tallyho/rules/text';
import { StyleSheet, View } from 'react-native';
import { FitText } from './Fit.js';
import { SlideFrame, SlideTag } from './SlideFrame.js';
import { BlankRow, HeldRow, TableRow } from './TableRow.js';

const ROWS_PER_COLUMN = TEAMS_PER_SLIDE / 2;
const DIGIT_WIDTH = 0.68;

const toneOf = ({ rank }) => (rank === 1 ? 'lit' : rank <= PODIUM_PLACES ? 'white' : 'glass');

function TableSlide({ slide, heading, tag, hasLeaders = true }) {
  const { rows, from, teamCount, heldBack = 0 } = slide;
  const count = heldBack + rows.length;
  const isSplit = count > ROWS_PER_COLUMN;
  const size = isSplit ? 30 : 42;
  const widthOf = (format) => Math.max(...rows.map((row) => format(row).length)) * size * DIGIT_WIDTH;
  const widths = { rank: widthOf(formatRank), total: widthOf((row) => formatPoints(row.total)) };
  const cells = [
    ...Array.from({ length: heldBack }, (_, place) => <HeldRow key={place} size={size} />),
    ...rows.map((row, index) => (
      <TableRow
        key={heldBack + index}
        row={row}
        tone={hasLeaders ? toneOf(row) : 'glass'}
        size={size}
        widths={widths}
      />
    )),
  ];
  if (isSplit && count % 2 === 1) cells.push(<BlankRow key={count} />);
  const columns = isSplit ? [cells.slice(0, cells.length / 2), cells.slice(cells.length / 2)] : [cells];
  const header = (
    <>
      <FitText role="heading" largest={58} weight="black">
        {heading}
      </FitText>
      {Boolean(tag) && <SlideTag text={tag} />}
    </>
  );
  const places = count === 1 ? from : `${from}–${from + count - 1}`;
  const note = count === teamCount ? countOf(teamCount, 'team') : `${places} of ${teamCount}`;
  return (
    <SlideFrame slide={slide} header={header} note={note}>
      <View role="list" style={styles.table}>
        {columns.map((column, index) => (
          <View key={index} style={styles.column}>
            {column}
          </View>
        ))}
      </View>
    </SlideFrame>
  );
}

export function StandingsSlide({ slide }) {
  const isMarked = slide.afterRound !== null;
  const tag = isMarked ? `After round ${slide.afterRound}` : 'All to play for';
  return <TableSlide slide={slide} heading="Standings" tag={tag} hasLeaders={isMarked} />;
}

export const FinalSlide = ({ slide }) => <TableSlide slide={slide} heading="Final standings" />;

export const LeagueSlide = ({ slide }) => <TableSlide slide={slide} heading={slide.leagueName} tag="League table" />;

const styles = StyleSheet.create({
  table: { flex: 1, flexDirection: 'row', gap: 22 },
  column: { flex: 1, gap: 12, justifyContent: 'center' },
});

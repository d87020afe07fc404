import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { MEDAL_COLOURS } from '@tallyho/rules/sharing';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { TeamShield } from '../base/index.js';
import { FittedText, GraphicText } from './GraphicText.js';
import { px } from './graphicUnits.js';

const GAP = 10;

const textSize = (rowHeight) => Math.min(36, 9 + rowHeight * 0.27);

function TableRow({ row, height }) {
  const size = textSize(height);
  const medal = { minWidth: px(size * 1.8), backgroundColor: MEDAL_COLOURS[row.rank] };
  return (
    <View style={[styles.row, { height: px(height) }]}>
      <View style={[styles.rank, medal]}>
        <GraphicText size={size} weight="black" color={colors.text} center>
          {formatRank(row)}
        </GraphicText>
      </View>
      <TeamShield name={row.name} colour={row.colour} size={px(size * 1.6)} />
      <FittedText text={row.name} length={48} size={size * 0.9} color={colors.text} />
      <GraphicText size={size} weight="black" color={colors.primary}>
        {formatPoints(row.total)}
      </GraphicText>
    </View>
  );
}

/** `rows` down each column in turn, within `height`, and then a line about the `rest`. */
export function GraphicTable({ rows, rest, columns, height, rowHeight }) {
  const cells = rest ? [...rows, null] : rows;
  const columnCount = cells.length > 3 ? columns : 1;
  const perColumn = Math.ceil(cells.length / columnCount);
  const cellHeight = Math.min(rowHeight, (height + GAP) / perColumn - GAP);
  return (
    <View style={styles.table}>
      {Array.from({ length: columnCount }, (_, column) => (
        <View key={column} style={styles.column}>
          {cells.slice(column * perColumn, (column + 1) * perColumn).map((row) =>
            row ? (
              <TableRow key={row.teamId} row={row} height={cellHeight} />
            ) : (
              <View key="rest" style={[styles.row, styles.rest, { height: px(cellHeight) }]}>
                <GraphicText size={textSize(cellHeight) * 0.9}>{rest}</GraphicText>
              </View>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: px(12) },
  column: { flex: 1, gap: px(GAP) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: px(8),
    paddingLeft: px(8),
    paddingRight: px(20),
    paddingVertical: px(4),
    borderRadius: px(18),
    backgroundColor: colors.white,
  },
  rank: { paddingVertical: px(3), borderRadius: px(12) },
  rest: { justifyContent: 'center', backgroundColor: colors.glass },
});

import { formatPoints } from '@tallyho/rules/points';
import { formatRank } from '@tallyho/rules/ranks';
import { MEDAL_COLOURS } from '@tallyho/rules/sharing';
import { countOf } from '@tallyho/rules/text';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { TeamShield } from '../base/index.js';
import { FittedText, GraphicText } from './GraphicText.js';
import { px } from './graphicUnits.js';

const GAP = 10;

function TableRow({ row, height }) {
  const size = Math.min(36, 9 + height * 0.27);
  return (
    <View style={[styles.row, { height: px(height), backgroundColor: MEDAL_COLOURS[row.rank] ?? colors.white }]}>
      <GraphicText size={size} weight="black" color={colors.text} center style={{ minWidth: px(size * 1.8) }}>
        {formatRank(row)}
      </GraphicText>
      <TeamShield name={row.name} colour={row.colour} size={px(size * 1.6)} />
      <FittedText text={row.name} length={48} size={size * 0.9} color={colors.text} />
      <GraphicText size={size} weight="black" color={MEDAL_COLOURS[row.rank] ? colors.text : colors.primary}>
        {formatPoints(row.total)}
      </GraphicText>
    </View>
  );
}

/** `rows` down each column in turn, within `height`, and then how many `more` teams played. */
export function GraphicTable({ rows, more, columns, height, rowHeight }) {
  const cells = more > 0 ? [...rows, null] : rows;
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
              <View key="more" style={[styles.row, styles.more, { height: px(cellHeight) }]}>
                <GraphicText size={cellHeight * 0.38}>and {countOf(more, 'more team')}</GraphicText>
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
  },
  more: { justifyContent: 'center', backgroundColor: colors.glass },
});

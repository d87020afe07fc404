import { formatNight } from '@tallyho/rules/dates';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { GRAPHIC_SIZES, podiumOf, topTenOf } from '@tallyho/rules/sharing';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Backdrop, Rings } from '../base/index.js';
import { GraphicPodium } from './GraphicPodium.js';
import { GraphicTable } from './GraphicTable.js';
import { FittedText, GraphicText } from './GraphicText.js';
import { px } from './graphicUnits.js';

// A story's wide margins keep it clear of what the apps draw over its top and bottom.
const LAYOUTS = {
  square: { margin: 40, title: { size: 72, height: 92 }, podium: 1, table: { columns: 2, height: 310, rowHeight: 70 } },
  story: {
    margin: 170,
    title: { size: 92, height: 150 },
    podium: 1.3,
    table: { columns: 1, height: 690, rowHeight: 92 },
  },
};

/** The podium takes over the room that a short table leaves. */
const podiumGrowth = (rowCount) => [1.6, 1.45, 1.3, 1.1][rowCount] ?? 1;

/** The graphic at the size at which it is captured. */
export const ResultsGraphic = memo(function ResultsGraphic({ results: { event, rankings }, format, ref }) {
  const size = GRAPHIC_SIZES[format];
  const { margin, title, podium, table } = LAYOUTS[format];
  const steps = podiumOf(rankings);
  const { top, rest } = topTenOf(rankings);
  const deciders = Object.keys(SEPARATION_LABELS).filter((why) => top.some((row) => row.separatedBy === why));
  const rows = top.filter((row) => !steps.some((step) => step.teams.includes(row)));

  return (
    <View ref={ref} collapsable={false} style={{ width: px(size.width), height: px(size.height) }}>
      <Backdrop style={[styles.page, { paddingVertical: px(margin) }]}>
        <Rings size={px(960)} />
        <View style={styles.topLine}>
          <View style={styles.badge}>
            <GraphicText size={26} weight="black" color={colors.black}>
              FINAL RESULTS
            </GraphicText>
          </View>
          <GraphicText size={30} weight="black">
            TALLYHO
          </GraphicText>
        </View>
        <FittedText text={event.title} weight="black" {...title} />
        <FittedText
          text={`${formatNight(event)} · ${event.venueName}`}
          size={title.size * 0.44}
          height={title.size * 0.62}
        />
        <View style={styles.results}>
          <GraphicPodium steps={steps} scale={podium * podiumGrowth(rows.length)} />
          {rows.length > 0 && <GraphicTable rows={rows} rest={rest} {...table} />}
        </View>
        {deciders.length > 0 && (
          <GraphicText size={21} weight="medium" center style={styles.footnote}>
            Equal totals are ranked {deciders.map((why) => SEPARATION_LABELS[why]).join(', then ')}
          </GraphicText>
        )}
      </Backdrop>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { paddingHorizontal: px(48) },
  topLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginBottom: px(10) },
  badge: { paddingHorizontal: px(16), paddingVertical: px(6), borderRadius: px(12), backgroundColor: colors.accent },
  footnote: { marginBottom: px(-22) },
  results: { flex: 1, justifyContent: 'center', gap: px(24) },
});

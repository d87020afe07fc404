import { countOf } from '@tallyho/rules/text';
import { AppText, IconDisc, Row, Stack } from '../base/index.js';
import { PrintFrame } from './PrintFrame.js';

/** `standings` is the data of `useStandings`. */
export function LeaguePrintModal({ league, standings: { items, url }, onClose }) {
  return (
    <PrintFrame
      title="Print the table"
      job={{ printout: 'leagueTable', league, standings: items, link: league.publishedAt && url }}
      problem={items.length === 0 && 'There will be a table to print once a night of this league is completed.'}
      onClose={onClose}
    >
      <Row gap={12}>
        <IconDisc name="trophy-outline" />
        <Stack fill gap={0}>
          <AppText variant="strong">{league.name}</AppText>
          <AppText variant="caption">{countOf(items.length, 'team')}, in large type for the pub's wall</AppText>
        </Stack>
      </Row>
    </PrintFrame>
  );
}

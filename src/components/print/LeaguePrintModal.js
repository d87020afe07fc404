import { countOf } from '@tallyho/rules/text';
import { useStandings } from '../../hooks/useLeagues.js';
import { AppText, IconDisc, Row, Stack } from '../base/index.js';
import { PrintFrame } from './PrintFrame.js';

export function LeaguePrintModal({ league, standings, onClose }) {
  const url = useStandings(league.id).data?.url;
  return (
    <PrintFrame
      title="Print the table"
      job={{ printout: 'leagueTable', league, standings, link: league.publishedAt && url }}
      problem={standings.length === 0 && 'There will be a table to print once a night of this league is completed.'}
      onClose={onClose}
    >
      <Row gap={12}>
        <IconDisc name="trophy-outline" />
        <Stack fill gap={0}>
          <AppText variant="strong">{league.name}</AppText>
          <AppText variant="caption">{countOf(standings.length, 'team')}, in large type for the pub's wall</AppText>
        </Stack>
      </Row>
    </PrintFrame>
  );
}

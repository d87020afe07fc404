import { RULE_LABELS, formatSeason } from '@tallyho/rules/leagues';
import dayjs from 'dayjs';
import { hues } from '../../theme.js';
import { AppText, Button, Card, Icon, Row, Stack } from '../base/index.js';

// A phone's top bar cuts a longer name short.
const TITLE_ROOM = 14;

export function SeasonCard({ league, onNextSeason }) {
  const isOver = dayjs().isAfter(league.seasonEnd, 'day');
  return (
    <Card stripe>
      <Row gap={12}>
        <Icon name="trophy" size={34} color={hues.yellow} />
        <Stack fill gap={2}>
          {league.name.length > TITLE_ROOM && <AppText variant="heading">{league.name}</AppText>}
          <AppText variant="strong">{formatSeason(league)}</AppText>
          <AppText variant="caption">
            {RULE_LABELS[league.rankingRule]}
            {isOver && ' · season over'}
          </AppText>
        </Stack>
      </Row>
      {isOver && league.status === 'active' && (
        <Button icon="calendar-arrow-right" title="Start next season" onPress={onNextSeason} />
      )}
    </Card>
  );
}

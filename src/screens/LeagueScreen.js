import { nextSeason } from '@tallyho/rules/leagues';
import { useState } from 'react';
import { Columns, PageFrame, QueryState, SegmentedTabs, Stack } from '../components/base/index.js';
import { LeagueEvents } from '../components/leagues/LeagueEvents.js';
import { LeagueFormModal } from '../components/leagues/LeagueFormModal.js';
import { LeagueMenu } from '../components/leagues/LeagueMenu.js';
import { RaceCard } from '../components/leagues/RaceCard.js';
import { SeasonCard } from '../components/leagues/SeasonCard.js';
import { StandingsCard } from '../components/leagues/StandingsCard.js';
import { LeaguePrintModal } from '../components/print/LeaguePrintModal.js';
import { PublicPageCard } from '../components/sharing/PublicPageCard.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLeague, useStandings } from '../hooks/useLeagues.js';
import { usePublicPage } from '../hooks/usePublicPage.js';

const TABS = [
  { value: 'table', label: 'Table' },
  { value: 'race', label: 'Race' },
  { value: 'events', label: 'Events' },
  { value: 'share', label: 'Share' },
];

function LeagueParts({ league, standings, tab, onTab, onNextSeason }) {
  const { isWide } = useLayout();
  const page = usePublicPage('leagues', league, standings.data?.url);
  const parts = {
    season: <SeasonCard league={league} onNextSeason={onNextSeason} />,
    table: <StandingsCard league={league} standings={standings} />,
    race: <RaceCard leagueId={league.id} />,
    events: <LeagueEvents league={league} />,
    share: (
      <QueryState quiet query={standings}>
        {() => (
          <PublicPageCard page={page} shows="the season's table, its published nights and the next scheduled date" />
        )}
      </QueryState>
    ),
  };
  if (isWide) {
    return (
      <Columns count={2} gap={16}>
        <Stack>
          {parts.season}
          {parts.table}
        </Stack>
        <Stack>
          {parts.race}
          {parts.share}
          {parts.events}
        </Stack>
      </Columns>
    );
  }
  return (
    <>
      {parts.season}
      <SegmentedTabs tabs={TABS} value={tab} onChange={onTab} />
      {parts[tab]}
    </>
  );
}

/** On a phone its `tab` is kept in the address. */
export default function LeagueScreen({ navigation, route }) {
  const tab = TABS.find(({ value }) => value === route.params.tab) ?? TABS[0];
  const query = useLeague(route.params.leagueId);
  const standings = useStandings(route.params.leagueId);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const actions = query.data && [
    { icon: 'pencil-outline', label: 'Edit league', onPress: () => setModal('edit') },
    { icon: 'dots-horizontal', label: 'More', onPress: () => setModal('menu') },
  ];
  const badge = query.data && (query.data.status === 'archived' ? 'Archived' : 'League');
  return (
    <PageFrame title={query.data?.name ?? 'League'} badge={badge} actions={actions}>
      <QueryState query={query}>
        {(league) => (
          <>
            <LeagueParts
              league={league}
              standings={standings}
              tab={tab.value}
              onTab={(chosen) => navigation.setParams({ tab: chosen })}
              onNextSeason={() => setModal('nextSeason')}
            />
            {modal === 'menu' && (
              <LeagueMenu league={league} standings={standings.data} onOpen={setModal} onClose={close} />
            )}
            {modal === 'edit' && <LeagueFormModal league={league} onClose={close} />}
            {modal === 'nextSeason' && (
              <LeagueFormModal title="Next season" initial={nextSeason(league)} onClose={close} />
            )}
            {modal === 'print' && <LeaguePrintModal league={league} standings={standings.data} onClose={close} />}
          </>
        )}
      </QueryState>
    </PageFrame>
  );
}

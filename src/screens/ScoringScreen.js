import { useState } from 'react';
import { Button, EmptyState, PageFrame, QueryState } from '../components/base/index.js';
import { ScoringPage } from '../components/scoring/ScoringPage.js';
import { SyncBanner } from '../components/sync/SyncBanner.js';
import { useScoredEvent } from '../hooks/useNight.js';
import { ScoreboardContext, useNewScoreboard } from '../hooks/useScoreboard.js';
import { useSession } from '../hooks/useServices.js';
import { colors } from '../theme.js';

function Scoreboard({ eventId, wantsToCorrect }) {
  const board = useNewScoreboard(eventId, wantsToCorrect);
  return (
    <ScoreboardContext value={board}>
      <ScoringPage />
    </ScoreboardContext>
  );
}

export default function ScoringScreen({ route, navigation }) {
  const { eventId, correct } = route.params;
  const query = useScoredEvent(eventId);
  const isCoHost = useSession((session) => eventId in session.eventTokens);
  const [wasCoHost] = useState(isCoHost);
  const isRevoked = wasCoHost && !isCoHost;

  if (query.data && !isRevoked && query.error?.status !== 404) {
    return <Scoreboard key={eventId} eventId={eventId} wantsToCorrect={correct === 'true'} />;
  }
  return (
    <PageFrame title="Scoring">
      <SyncBanner eventId={eventId} />
      {isRevoked ? (
        <EmptyState
          icon="account-cancel-outline"
          color={colors.danger}
          title="You are no longer a co-host of this event"
          message="The host has ended your invitation. The marks that were saved stay with the event."
        >
          <Button title="Go to Home" onPress={() => navigation.popTo('Home')} />
        </EmptyState>
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </PageFrame>
  );
}

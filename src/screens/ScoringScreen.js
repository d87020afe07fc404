import { useState } from 'react';
import { Button, EmptyState, PageFrame, QueryState } from '../components/base/index.js';
import { ScoringPage } from '../components/scoring/ScoringPage.js';
import { SyncBanner } from '../components/sync/SyncBanner.js';
import { useNight } from '../hooks/useNight.js';
import { ScoreboardContext, useNewScoreboard } from '../hooks/useScoreboard.js';
import { useScoringNight } from '../hooks/useScoringNight.js';
import { useSession } from '../hooks/useServices.js';
import { colors } from '../theme.js';

function Scoreboard({ night, wantsToCorrect }) {
  const board = useNewScoreboard(useScoringNight(night, wantsToCorrect));
  return (
    <ScoreboardContext value={board}>
      <ScoringPage />
    </ScoreboardContext>
  );
}

export default function ScoringScreen({ route, navigation }) {
  const { eventId, correct } = route.params;
  const night = useNight(eventId);
  const isCoHost = useSession((session) => eventId in session.eventTokens);
  const [wasCoHost] = useState(isCoHost);
  const isRevoked = wasCoHost && !isCoHost;

  if (night.event && !isRevoked && night.query.error?.status !== 404) {
    return <Scoreboard key={eventId} night={night} wantsToCorrect={correct === 'true'} />;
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
        <QueryState query={night.query}>{() => null}</QueryState>
      )}
    </PageFrame>
  );
}

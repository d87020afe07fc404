import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { Button, CardList, EmptyState, PageFrame } from '../components/base/index.js';
import { TeamCard } from '../components/teams/TeamCard.js';
import { TeamFormModal } from '../components/teams/TeamFormModal.js';
import { useLayout } from '../hooks/useLayout.js';
import { useTeams } from '../hooks/useTeams.js';

export default function TeamsScreen() {
  const { isWide } = useLayout();
  const teams = useTeams();
  const [adding, setAdding] = useState(false);
  return (
    <PageFrame title="Teams" badge={teams.data && countOf(teams.data.total, 'team')} scroll={false}>
      <Button variant="accent" icon="plus" title="New team" onPress={() => setAdding(true)} />
      <CardList
        query={teams}
        columns={isWide ? 2 : 1}
        renderItem={(team) => <TeamCard team={team} />}
        empty={
          <EmptyState
            icon="account-group"
            title="No teams yet"
            message="Add your regulars here, or as they arrive on the night."
          />
        }
      />
      {adding && <TeamFormModal onClose={() => setAdding(false)} />}
    </PageFrame>
  );
}

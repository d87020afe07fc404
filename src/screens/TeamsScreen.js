import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, CardList, EmptyState, PageFrame, Row, SearchField, SegmentedTabs } from '../components/base/index.js';
import { MergeTeamModal } from '../components/teams/MergeTeamModal.js';
import { TeamCard } from '../components/teams/TeamCard.js';
import { TeamFormModal } from '../components/teams/TeamFormModal.js';
import { TeamMenuModal } from '../components/teams/TeamMenuModal.js';
import { useLayout } from '../hooks/useLayout.js';
import { useTeams } from '../hooks/useTeams.js';

const SHELVES = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

function NoTeams({ search, archived }) {
  if (search)
    return <EmptyState icon="account-search" title="No team matches" message="Try fewer letters, or the other tab." />;
  if (archived) {
    return (
      <EmptyState
        icon="archive-outline"
        title="No archived teams"
        message="Archive a team that has stopped coming. Its results stay."
      />
    );
  }
  return (
    <EmptyState
      icon="account-group"
      title="No teams yet"
      message="Add your regulars here, or as they arrive on the night."
    />
  );
}

export default function TeamsScreen() {
  const { isWide } = useLayout();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const [modal, setModal] = useState({});
  const teams = useTeams({ search, archived });
  const close = () => setModal({});
  const edit = (team) => setModal({ name: 'form', team });

  return (
    <PageFrame title="Teams" badge={teams.data && countOf(teams.data.total, 'team')} scroll={false}>
      <Row wrap gap={10}>
        <SearchField label="Search teams" value={search} onChange={setSearch} style={styles.search} />
        <SegmentedTabs tabs={SHELVES} value={archived} onChange={setArchived} style={styles.tabs} />
        <Button fill variant="accent" icon="plus" title="New team" onPress={() => edit()} />
      </Row>
      <CardList
        query={teams}
        rowHeight={85}
        columns={isWide ? 2 : 1}
        renderItem={(team) => <TeamCard team={team} onOpen={setModal} />}
        empty={<NoTeams {...teams.data?.filters} />}
      />
      {modal.name === 'form' && <TeamFormModal key={modal.team?.id} team={modal.team} onFound={edit} onClose={close} />}
      {modal.name === 'menu' && (
        <TeamMenuModal team={modal.team} onMerge={() => setModal({ ...modal, name: 'merge' })} onClose={close} />
      )}
      {modal.name === 'merge' && <MergeTeamModal duplicate={modal.team} onClose={close} />}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 20, flexShrink: 1, flexBasis: 300 },
  tabs: { flexGrow: 2, flexBasis: 180 },
});

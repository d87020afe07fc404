import { similarTeams } from '@tallyho/rules/similarNames';
import { searchKey } from '@tallyho/rules/text';
import { useState } from 'react';
import { useStoredTeams } from '../../hooks/useStored.js';
import { afterModalCloses } from '../../services/device/modalTurns.js';
import { AppText, CardList, EmptyState, ModalFrame, SearchField } from '../base/index.js';
import { MergePreviewModal } from './MergePreviewModal.js';
import { TeamRow } from './TeamRow.js';

function candidatesFor(duplicate, teams, search) {
  const others = teams.filter((team) => team.id !== duplicate.id && searchKey(team.name).includes(searchKey(search)));
  return [...new Set([...similarTeams(duplicate.name, others), ...others])];
}

/** Chooses the team that survives, likeliest first, and then shows the preview. */
export function MergeTeamModal({ duplicate, onClose }) {
  const teams = useStoredTeams();
  const [search, setSearch] = useState('');
  const [survivor, setSurvivor] = useState(null);
  const data = teams.data && { items: candidatesFor(duplicate, teams.data.items, search) };

  function closeBoth() {
    setSurvivor(null);
    afterModalCloses(onClose);
  }

  return (
    <ModalFrame title="Which team stays?" scroll={false} onClose={onClose}>
      <AppText>It gets the results of {duplicate.name}. You will see what moves first.</AppText>
      <SearchField plain label="Find the team" value={search} onChange={setSearch} />
      <CardList
        plain
        query={{ ...teams, data }}
        renderItem={(team) => <TeamRow team={team} onPress={() => setSurvivor(team)} />}
        empty={<EmptyState plain icon="account-search" title="No other team found" />}
      />
      {survivor && (
        <MergePreviewModal
          duplicate={duplicate}
          survivor={survivor}
          onMerged={closeBoth}
          onClose={() => setSurvivor(null)}
        />
      )}
    </ModalFrame>
  );
}

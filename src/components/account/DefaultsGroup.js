import { SCORING_MODE_LABELS } from '@tallyho/rules/events';
import { countOf } from '@tallyho/rules/text';
import { useState } from 'react';
import { MenuRow } from '../base/index.js';
import { DefaultsModal } from './DefaultsModal.js';
import { SettingsGroup } from './SettingsGroup.js';

export function DefaultsGroup({ user }) {
  const [editing, setEditing] = useState(false);
  const edit = () => setEditing(true);
  return (
    <>
      <SettingsGroup title="New events">
        <MenuRow
          icon="checkbox-marked-outline"
          label="Default scoring mode"
          hint={SCORING_MODE_LABELS[user.defaultScoringMode]}
          onPress={edit}
        />
        <MenuRow
          icon="star-outline"
          label="Default points"
          hint={`${countOf(user.defaultPoints, 'point')} per question`}
          onPress={edit}
        />
      </SettingsGroup>
      {editing && <DefaultsModal user={user} onClose={() => setEditing(false)} />}
    </>
  );
}

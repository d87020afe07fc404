import { formatPoints } from '@tallyho/rules/points';
import { SEPARATION_LABELS } from '@tallyho/rules/rankings';
import { formatRank } from '@tallyho/rules/ranks';
import { useState } from 'react';
import { useLayout } from '../../../hooks/useLayout.js';
import { useBoard } from '../../../hooks/useScoreboard.js';
import { colors } from '../../../theme.js';
import { AppText, ModalFrame, Row, SegmentedTabs, Stack, TeamShield } from '../../base/index.js';
import { TeamHistory } from './TeamHistory.js';
import { TeamMarks } from './TeamMarks.js';

const TABS = [
  { value: 'marks', label: 'Marks' },
  { value: 'history', label: 'History' },
];

function Standing({ row }) {
  const teamCount = useBoard((state) => state.rankings.length);
  const hasRoom = !useLayout().hasLargeText;
  return (
    <Row>
      {hasRoom && <TeamShield name={row.name} colour={row.colour} size={44} />}
      <Stack fill gap={0}>
        <AppText variant="strong">
          Ranked {formatRank(row)} of {teamCount}
        </AppText>
        {row.separatedBy && <AppText variant="caption">{SEPARATION_LABELS[row.separatedBy]}</AppText>}
      </Stack>
      {hasRoom && <AppText variant="overline">Total</AppText>}
      <AppText variant="title" color={colors.primary}>
        {formatPoints(row.total)}
      </AppText>
    </Row>
  );
}

/** What a host shows a team that disputes its score. */
export function TeamMarksModal({ eventId, teamId, onClose }) {
  const row = useBoard((state) => state.rowsByTeam.get(teamId));
  const [tab, setTab] = useState('marks');
  if (!row) return null;
  return (
    <ModalFrame wide scroll={false} title={row.name} onClose={onClose}>
      <Standing row={row} />
      <SegmentedTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'marks' ? <TeamMarks row={row} /> : <TeamHistory eventId={eventId} teamId={teamId} />}
    </ModalFrame>
  );
}

import { FlatList } from 'react-native';
import { useAsk } from '../../hooks/useOverlays.js';
import { useBoard, useBoardEvent, useScoreboard } from '../../hooks/useScoreboard.js';
import { AppText, Button, CheckField, ModalFrame } from '../base/index.js';

function TeamJoker({ team: { teamId, name }, round }) {
  const ask = useAsk();
  const board = useScoreboard();
  const playedOn = useBoard(({ event, rowsByTeam }) =>
    event.rounds.find(({ id }) => id === rowsByTeam.get(teamId)?.jokerRoundId),
  );
  const isElsewhere = playedOn && playedOn.id !== round.id;

  async function change(played) {
    const move = {
      title: 'Move the joker?',
      message: `${name} already played theirs on ${playedOn?.title}.`,
      confirm: 'Move it here',
    };
    if (isElsewhere && !(await ask(move))) return;
    board.record([{ kind: 'joker', teamId, roundId: played ? round.id : null }], `${name}, joker`);
  }

  return (
    <CheckField
      label={name}
      hint={isElsewhere && `Played on ${playedOn.title}`}
      value={playedOn?.id === round.id}
      onChange={change}
    />
  );
}

export function JokersModal({ round, onClose }) {
  const { teams } = useBoardEvent();
  return (
    <ModalFrame
      title={`Jokers on ${round.title}`}
      scroll={false}
      footer={<Button title="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <AppText variant="caption">Each team has one joker, which doubles its score in that round.</AppText>
      <FlatList
        data={teams}
        keyExtractor={(team) => team.teamId}
        renderItem={({ item }) => <TeamJoker team={item} round={round} />}
      />
    </ModalFrame>
  );
}

import { countOf } from '@tallyho/rules/text';
import { memo } from 'react';
import { colors } from '../../theme.js';
import { ActionRow, AppText, Card, IconButton, Row, Stack, TeamShield } from '../base/index.js';

/** `onOpen` gets `{name, team}`, where `name` is `form` or `menu`. */
export const TeamCard = memo(function TeamCard({ team, onOpen }) {
  const { name, colour, captainNickname, eventsPlayed } = team;
  const facts = [
    captainNickname && `Captain ${captainNickname}`,
    eventsPlayed ? countOf(eventsPlayed, 'night') : 'No nights yet',
  ];
  const actions = (
    <>
      <IconButton
        icon="pencil"
        color={colors.primary}
        label={`Edit ${name}`}
        onPress={() => onOpen({ name: 'form', team })}
      />
      <IconButton icon="dots-horizontal" label={`More for ${name}`} onPress={() => onOpen({ name: 'menu', team })} />
    </>
  );
  return (
    <Card>
      <ActionRow least={140} actions={actions}>
        <Row gap={10}>
          <TeamShield name={name} colour={colour} size={48} />
          <Stack fill gap={0}>
            <AppText variant="heading">{name}</AppText>
            <AppText variant="caption">{facts.filter(Boolean).join(' · ')}</AppText>
          </Stack>
        </Row>
      </ActionRow>
    </Card>
  );
});

import { AppText, Card, Row, Stack, TeamShield } from '../base/index.js';

export function TeamCard({ team }) {
  return (
    <Card>
      <Row gap={12}>
        <TeamShield name={team.name} colour={team.colour} size={48} />
        <Stack fill gap={0}>
          <AppText variant="heading">{team.name}</AppText>
          {team.captainNickname && <AppText variant="caption">Captain {team.captainNickname}</AppText>}
        </Stack>
      </Row>
    </Card>
  );
}

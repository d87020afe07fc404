import { teamsSuggestedBy } from '@tallyho/rules/checkIn';
import { AppText, Button, Chip, Row, Stack } from '../base/index.js';

const MAX_OFFERS = 8;

function offersFor({ typed, absent, regulars }) {
  if (typed.trim()) return { title: 'Did you mean', teams: teamsSuggestedBy(typed, absent).slice(0, MAX_OFFERS) };
  if (regulars.length > 0) return { title: 'Regulars', teams: regulars };
  return { title: 'Your teams', teams: absent.slice(0, MAX_OFFERS) };
}

/** Teams that are one tap from checking in: those that match what is typed, or else the venue's regulars. */
export function TeamOffers({ onPick, ...known }) {
  const { title, teams } = offersFor(known);
  if (teams.length === 0) return null;
  return (
    <Stack gap={6}>
      <AppText variant="overline">{title}</AppText>
      <Row wrap gap={6}>
        {teams.map((team) => (
          <Chip
            key={team.teamId}
            icon="plus"
            text={team.name}
            label={`Check in ${team.name}`}
            onPress={() => onPick([team])}
          />
        ))}
        {teams === known.regulars && teams.length > 1 && (
          <Button variant="link" title="Add all" onPress={() => onPick(teams)} />
        )}
      </Row>
    </Stack>
  );
}

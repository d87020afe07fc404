// Which rows of each table are an account's own. `omit` lists the columns that are secret or only serve an index.
import { sql } from 'kysely';

const itself = (userId) => sql`id = ${userId}`;
const owned = (userId) => sql`owner_id = ${userId}`;
const ofItsEvents = (userId) => sql`event_id in (select id from events where owner_id = ${userId})`;
const ofItsTeams = (userId) => sql`team_id in (select id from teams where owner_id = ${userId})`;

export const EXPORTED_TABLES = {
  users: { whose: itself, omit: ['passwordHash'] },
  leagues: { whose: owned },
  teams: { whose: owned, omit: ['nameKey', 'searchKey'] },
  questions: { whose: owned, omit: ['searchText', 'promptHash'] },
  events: { whose: owned },
  rounds: { whose: ofItsEvents },
  eventQuestions: { whose: ofItsEvents },
  eventTeams: { whose: ofItsEvents },
  eventResults: { whose: ofItsEvents },
  questionResults: { whose: ofItsEvents },
  scoreEntries: { whose: ofItsEvents, omit: ['key'] },
  scoreEdits: { whose: ofItsEvents },
  heldEdits: { whose: ofItsEvents, omit: ['key'] },
  scoreClashes: { whose: ofItsEvents },
  departedTeams: { whose: ofItsEvents },
  droppedRounds: { whose: ofItsTeams },
  invitations: { whose: ofItsEvents },
  presentations: { whose: ofItsEvents },
  shareAssets: { whose: ofItsEvents, omit: ['resultsVersion'] },
};

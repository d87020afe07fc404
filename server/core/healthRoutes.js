import { sql } from 'kysely';
import { forAnyone } from './routeOptions.js';

export default async function healthRoutes(app, { db }) {
  app.get('/health', forAnyone('200 once the database answers'), async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}

import { sql } from 'kysely';

export default async function healthRoutes(app, { db }) {
  app.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: '200 once the database answers' } },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  );
}

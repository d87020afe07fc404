import { buildApp } from './app.js';
import { openBus } from './core/bus.js';
import { migrate, openDatabase } from './core/database.js';

/** Migrates, builds the app and listens. Closing the app closes its connections to PostgreSQL too. */
export async function startServer({ databaseUrl, host, port, ...parts }) {
  const db = openDatabase(databaseUrl);
  const bus = await openBus(databaseUrl, { onSilence: db.hangUp });
  await migrate(db);
  const app = await buildApp({ db, bus, ...parts });
  app.addHook('onClose', () => Promise.all([bus.close(), db.destroy()]));
  await app.listen({ host, port });
  return { app, db, bus };
}

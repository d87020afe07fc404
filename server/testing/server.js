import { after } from 'node:test';
import { startServer } from '../start.js';
import { apiCaller, signIn } from './client.js';
import { createTestDatabase } from './database.js';

/**
 * The real server in this process, on a database of its own, until the test file ends. Mail collects in `mails`, and
 * `passTime` moves its clock on. `parts` replace those that `buildApp` is given.
 */
export async function startTestServer(parts = {}) {
  const database = await createTestDatabase();
  const mails = [];
  let timePassed = 0;
  const { app, db, bus } = await startServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    publicUrl: 'http://localhost',
    mailer: { send: async (mail) => void mails.push(mail) },
    clock: () => new Date(Date.now() + timePassed),
    ...parts,
  });
  after(async () => {
    await app.close();
    await database.drop();
  });

  const url = app.listeningOrigin;
  return {
    app,
    db,
    bus,
    url,
    mails,
    databaseUrl: database.url,
    visitor: apiCaller(url),
    signIn: (email) => signIn({ url, mails }, email),
    passTime: (milliseconds) => void (timePassed += milliseconds),
  };
}

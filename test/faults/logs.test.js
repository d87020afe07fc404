import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../server/core/database.js';
import { apiCaller, codeSentTo, signIn } from '../../server/testing/client.js';
import { createTestDatabase } from '../../server/testing/database.js';
import { fillAccount } from '../../server/testing/fullAccount.js';
import { startModelServer } from '../../server/testing/modelServer.js';
import { startDatabaseProxy } from '../../server/testing/proxy.js';
import { openSocket, pairDisplay } from '../../server/testing/sockets.js';
import { startMailServer } from '../support/mailServer.js';
import { startProcess } from '../support/productionServer.js';

const KEY = 'key-for-the-test-model';
const MAIL_PASSWORD = 'password-of-the-mail-server';

test('whatever fails, the log says where and why, and holds no token, code, password or key', async (t) => {
  const [database, mail, model] = await Promise.all([createTestDatabase(), startMailServer(), startModelServer()]);
  const [db, proxy] = [openDatabase(database.url), await startDatabaseProxy(database.url)];
  const server = await startProcess({
    DATABASE_URL: proxy.url,
    SMTP_URL: mail.url.replace('//', `//quiz:${MAIL_PASSWORD}@`),
    MAIL_FROM: 'quiz@example.org',
    AI_BASE_URL: model.url,
    AI_MODEL: 'quizzer',
    AI_API_KEY: KEY,
  });
  t.after(async () => {
    await server.stop();
    await Promise.all([proxy.close(), db.destroy(), mail.stop(), model.close()]);
    await database.drop();
  });

  const site = { url: server.url, mails: mail.mails, visitor: apiCaller(server.url), signIn: () => signIn(site) };
  const { host, coHost, password, event, question } = await fillAccount(site, await site.signIn());
  const { email } = host.user;
  const pairing = await pairDisplay(host, event.id);
  const { rows: stored } = await sql`
    select token_hash as secret from sign_ins
    union select code_hash from sign_in_codes
    union select password_hash from users where password_hash is not null
    union select encode(value, 'hex') from secrets`.execute(db);

  async function useEverySecret() {
    model.willAnswer({ status: 401, body: { error: { message: `Incorrect API key: ${KEY}` } } });
    await host.send('POST', '/ai/generate', { topic: 'Rivers', count: 1 });
    await site.visitor.send('POST', '/auth/code', { email });
    await site.visitor.send('POST', '/auth/login', { email, code: codeSentTo(mail.mails, email) });
    await site.visitor.send('POST', '/auth/login', { email, password });
    await host.send('PATCH', '/me', { displayName: 'Quizmaster' });
    for (const path of [question.imageUrl, `/health?token=${host.token}`, `/%zz/${host.token}`]) {
      await coHost.send('GET', path);
    }
    const cutShort = JSON.stringify({ email, password }).slice(0, -1);
    const headers = { 'content-type': 'application/json' };
    await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body: cutShort });
    for (const query of [{ event: event.id, code: pairing.code }, { event: event.id }]) {
      const client = await openSocket(server.url, query);
      client.send({ type: 'hello', token: coHost.token, deviceId: 'phone' });
      client.send(pairing.secret.repeat(1000));
      await client.closed;
    }
  }

  await useEverySecret();
  // A fault that nobody foresaw, whose error quotes the row with its password hash.
  await sql`alter table users add check (false) not valid`.execute(db);
  await mail.stop();
  await useEverySecret();
  proxy.cut();
  await useEverySecret();
  await server.stop();

  const log = server.output();
  for (const line of [/no usable answer/, /PATCH \/me.*violates/, /POST \/auth\/code.*not be sent/, /GET \/health/]) {
    assert.match(log, line);
  }
  const secrets = [
    ...[KEY, MAIL_PASSWORD, new URL(database.url).password, password, host.token, coHost.token],
    ...[pairing.code, pairing.secret, new URL(question.imageUrl, server.url).searchParams.get('signature')],
    ...mail.mails.flatMap(({ text }) => text.match(/\b\d{8}\b/) ?? []),
    // PostgreSQL quotes only the start of a long value.
    ...stored.map(({ secret }) => secret.slice(0, 40)),
  ];
  assert.deepEqual(
    secrets.filter((secret) => secret && log.includes(secret)),
    [],
  );
});

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { apiCaller, signIn } from '../../server/testing/client.js';
import { createTestDatabase } from '../../server/testing/database.js';
import { startMailServer } from './mailServer.js';

const MAIN = fileURLToPath(new URL('../../server/main.js', import.meta.url));

/** One process of what `npm run serve` runs. It can be stopped, by any signal, and started again on the same port. */
export async function startProcess(settings) {
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  let child;
  let exited;
  let output = '';

  async function start() {
    child = spawn(process.execPath, [MAIN], {
      env: { ...process.env, AI_BASE_URL: '', HOST: '', PUBLIC_URL: url, PORT: port, ...settings },
    });
    exited = once(child, 'close');
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    await Promise.race([once(child.stdout, 'data'), exited]);
    if (child.exitCode !== null) throw new Error(output);
  }

  /** Gives the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }

  await start();
  return { url, start, stop, pid: () => child.pid, output: () => output };
}

/** The production server with a database and an SMTP server of its own. `settings` serve a second process too. */
export async function startProductionServer(extraSettings = {}) {
  const [database, mail] = await Promise.all([createTestDatabase(), startMailServer()]);
  const settings = { DATABASE_URL: database.url, SMTP_URL: mail.url, MAIL_FROM: 'quiz@example.org', ...extraSettings };
  const running = await startProcess(settings);
  return {
    ...running,
    settings,
    mail,
    mails: mail.mails,
    visitor: apiCaller(running.url),
    signIn: (email) => signIn({ url: running.url, mails: mail.mails }, email),
    async close() {
      await running.stop();
      await Promise.all([mail.stop(), database.drop()]);
    },
  };
}

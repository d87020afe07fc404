// Each thing that a night depends on is taken away while marks flow. The tests mostly wait, so they run side by side.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { describe, test } from 'node:test';
import { newEmail } from '../../server/testing/client.js';
import { says, startModelServer } from '../../server/testing/modelServer.js';
import { eventually, startBusyNight, untilBlocked } from '../support/busyNight.js';

const BRIEF = { topic: 'Rivers', count: 1 };
const AI_AWAY = '503 AI unavailable, try later';

const refusalOf = ({ status, body }) => `${status} ${body.error?.message}`;

async function startNightWithModel(t) {
  const model = await startModelServer();
  t.after(model.close);
  return { model, ...(await startBusyNight(t, { AI_BASE_URL: model.url, AI_MODEL: 'quizzer' })) };
}

describe('no mark is lost, and the night goes on', { concurrency: 3 }, () => {
  for (const [fault, outage] of Object.entries({ hang: 'go silent for good', cut: 'are cut' })) {
    test(`when the database's connections ${outage}`, async (t) => {
      const { server, proxy, host, ...night } = await startBusyNight(t);
      await night.midBatch(proxy[fault]);
      const calls = [server.visitor.send('GET', '/health'), host.send('POST', '/teams', { name: 'Latecomers' })];
      for (const answer of await Promise.all(calls)) {
        assert.equal(refusalOf(answer), '503 The database is unavailable, try again in a moment');
      }
      await night.phonesSayOffline();

      proxy.restore();
      await night.isRunning();
      await host.post('/teams', { name: 'Latecomers' });
      await night.assertNothingLost();
    });
  }

  test('when the server is killed', async (t) => {
    const { server, ...night } = await startBusyNight(t);
    await night.midBatch(() => server.stop('SIGKILL'));
    await night.phonesSayOffline();
    await server.start();
    await night.isRunning();
    await night.assertNothingLost();
  });

  test('when SIGTERM comes: what is under way is answered, and nothing idle is waited for', async (t) => {
    const { server, model, host, event, ...night } = await startNightWithModel(t);
    const idle = net.connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
    const drafting = host.send('POST', '/ai/generate', BRIEF);
    await Promise.all([once(idle, 'connect'), model.nextRequest()]);

    let renaming, stopping;
    await night.midBatch(async () => {
      renaming = host.send('PATCH', `/events/${event.id}`, { title: 'Last Orders' });
      await untilBlocked(night.db, 3);
      stopping = server.stop('SIGTERM');
      await eventually(() => fetch(`${server.url}/health`).then(() => false, Boolean));
    });
    assert.equal((await renaming).body.title, 'Last Orders');
    assert.equal(refusalOf(await drafting), AI_AWAY);
    assert.equal(await stopping, 0);

    await server.start();
    await night.isRunning();
    await night.assertNothingLost();
  });

  test('when the mail server is gone or silent', async (t) => {
    const { server, host, event, ...night } = await startBusyNight(t);
    const invitations = `/events/${event.id}/invitations`;
    const email = newEmail();
    const sendBoth = () => Promise.all(['/auth/code', invitations].map((path) => host.send('POST', path, { email })));
    const notSent = Array(2).fill('503 The e-mail could not be sent, try again in a moment');

    await server.mail.stop();
    assert.deepEqual((await sendBoth()).map(refusalOf), notSent);

    const silent = net.createServer((socket) => socket.on('error', () => {}).resume());
    await once(silent.unref().listen(new URL(server.mail.url).port, '127.0.0.1'), 'listening');
    const [answers] = await Promise.all([sendBoth(), night.isRunning()]);
    assert.deepEqual(answers.map(refusalOf), notSent);
    assert.ok((await host.get(invitations)).items.every((invitation) => invitation.email !== email));
    await once(silent.close(), 'close');

    await server.mail.start();
    await sendBoth();
    assert.equal(server.mails.filter((mail) => mail.to === email).length, 2);
    await night.assertNothingLost();
  });

  test('when the AI hangs on more calls than the database has connections', async (t) => {
    const { model, host, ...night } = await startNightWithModel(t);
    const calls = Array.from({ length: 20 }, () => host.send('POST', '/ai/generate', BRIEF));
    await eventually(() => model.requests.length === calls.length);
    await night.isRunning();
    await host.post('/questions', { prompt: 'Which river runs through Porto?', answer: 'Douro' });

    model.hangUp();
    assert.deepEqual((await Promise.all(calls)).map(refusalOf), Array(calls.length).fill(AI_AWAY));
    model.willAnswer(says({ drafts: [{ prompt: 'Which river runs through Cairo?', answer: 'Nile' }] }));
    assert.equal((await host.post('/ai/generate', BRIEF)).drafts[0].answer, 'Nile');
    await night.assertNothingLost();
  });
});

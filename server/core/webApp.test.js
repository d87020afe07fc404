import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startTestServer } from '../testing/server.js';
import { webApp } from './webApp.js';

const folder = await mkdtemp(`${tmpdir()}/tallyho-`);
after(() => rm(folder, { recursive: true }));

let log = '';
const logger = { level: 'warn', stream: { write: (line) => (log += line) } };
const { visitor } = await startTestServer({ web: webApp(`${folder}/dist`), logger });

test('with no build the server starts without complaint, and says what is missing', async () => {
  await visitor.get('/health');
  await assert.rejects(visitor.get('/'), /404 .*not built/);
  assert.equal(log, '');
});

test('a build is served, and nothing beside its folder is', async () => {
  await mkdir(`${folder}/dist/assets`, { recursive: true });
  await writeFile(`${folder}/dist/index.html`, 'The app');
  await writeFile(`${folder}/dist/assets/part.js.gz`, gzipSync('A part'));
  await writeFile(`${folder}/private.txt`, 'Private');

  for (const path of ['/', '/tv', '/app/events/1']) assert.equal(await visitor.get(path), 'The app');
  const { body, headers } = await visitor.send('GET', '/app/assets/part.js');
  assert.equal(body, 'A part');
  assert.match(headers.get('cache-control'), /immutable/);
  for (const path of ['..%2fprivate.txt', 'assets/..%2f..%2fprivate.txt', `${folder}/private.txt`]) {
    await assert.rejects(visitor.get(`/app/${path}`), /: 40[04] /);
  }
});

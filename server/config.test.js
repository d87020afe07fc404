import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from './config.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/tallyho',
  PUBLIC_URL: 'https://quiz.example.org/',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Tallyho <quiz@example.org>',
};

test('by default the server listens on loopback, trusts no proxy and has no AI', () => {
  const { host, trustProxy, ai, publicUrl } = readConfig({ ...REQUIRED, AI_BASE_URL: '' });
  assert.deepEqual([host, trustProxy, ai, publicUrl], ['127.0.0.1', false, null, 'https://quiz.example.org']);
});

test('each missing setting is named', () => {
  const message = Object.keys(REQUIRED)
    .map((name) => `${name} is not set`)
    .join('\n');
  assert.throws(() => readConfig({}), { message });
});

test('a malformed setting is named, and its value is not repeated', () => {
  for (const name of [...Object.keys(REQUIRED), 'PORT', 'TRUST_PROXY', 'AI_BASE_URL']) {
    const namesOnlyIt = ({ message }) => message.startsWith(`${name} must`) && !message.includes('hunter2');
    assert.throws(() => readConfig({ ...REQUIRED, [name]: 'ftp://hunter2' }), namesOnlyIt, name);
  }
});

test('a public address with a path is refused', () => {
  const settings = { ...REQUIRED, PUBLIC_URL: 'https://example.org/quiz' };
  assert.throws(() => readConfig(settings), { message: 'PUBLIC_URL must have no path' });
});

test('a setting that only its library would refuse is named too', () => {
  assert.throws(() => readConfig({ ...REQUIRED, DATABASE_URL: 'postgres://me:pa#ss@host/db' }), /DATABASE_URL must/);
  assert.throws(() => readConfig({ ...REQUIRED, TRUST_PROXY: '10.0.0.0/8, 0.0.0.0/0' }), /TRUST_PROXY must/);
  const bySocket = 'postgres://me@/db?host=/run/postgresql';
  assert.equal(readConfig({ ...REQUIRED, DATABASE_URL: bySocket, TRUST_PROXY: '10.0.0.0/8' }).databaseUrl, bySocket);
});

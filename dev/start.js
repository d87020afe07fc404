// `npm run dev`: the real server with stand-ins for mail and AI, and Expo's server for the app. Both reload on edits.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setTimeout as pause } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import { prepareDatabase } from './database.js';
import { CO_HOST, ORGANIZER } from './logins.js';

const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' }, 'no-ai': { type: 'boolean' } } });

const lanAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const databaseUrl = await prepareDatabase();
const host = flags.lan ? '0.0.0.0' : '127.0.0.1';
const hostName = (flags.lan && lanAddress()) || 'localhost';
const serverPort = process.env.PORT || (await getPort({ host, port: portNumbers(3000, 3020) }));
const appPort = await getPort({ host, port: portNumbers(8081, 8100) });
const serverUrl = `http://${hostName}:${serverPort}`;

const children = [];
let stopping = false;

function stop() {
  stopping = true;
  children.forEach((child) => child.kill());
}

function run(args, env) {
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...env },
  });
  children.push(child);
  child.once('exit', (code) => {
    if (!stopping) process.exitCode = code;
    stop();
  });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);
// A signal sent to npm alone ends only the shell between us.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && stop(), 500).unref();

run(['--watch', '--watch-preserve-output', 'dev/server.js', ...(flags['no-ai'] ? ['--no-ai'] : [])], {
  DATABASE_URL: databaseUrl,
  HOST: host,
  PORT: serverPort,
  PUBLIC_URL: serverUrl,
  APP_URL: `http://${hostName}:${appPort}`,
});

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
run([expo, 'start', '--port', appPort, flags.lan ? '--lan' : '--localhost'], {
  EXPO_PUBLIC_API_URL: serverUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
});

const answers = (port, path) =>
  fetch(`http://127.0.0.1:${port}${path}`).then(
    ({ ok }) => ok,
    () => false,
  );

while (!stopping && !((await answers(serverPort, '/health')) && (await answers(appPort, '/status')))) await pause(200);

if (!stopping) {
  console.log(`
Tallyho is running at ${serverUrl}
  Display:    ${serverUrl}/tv${flags.lan ? `\n  Expo Go:    exp://${hostName}:${appPort}` : ''}
  Organizer:  ${ORGANIZER.email}, password ${ORGANIZER.password}
  Co-host:    ${CO_HOST.email}, password ${CO_HOST.password}
Any other address gets an empty account, and its sign-in code is printed here. Ctrl+C stops everything.
`);
}

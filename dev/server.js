// The real server, handed the stand-ins. dev/start.js runs it, and runs it again after each edit.
import { readFile } from 'node:fs/promises';
import closeWithGrace from 'close-with-grace';
import { createAiClient } from '../server/ai/aiClient.js';
import { startServer } from '../server/start.js';
import { createSampleAi } from './sampleAi.js';
import { seedOnce } from './seed.js';

const { DATABASE_URL, HOST, PORT, PUBLIC_URL, APP_URL, AI_BASE_URL, AI_MODEL, AI_API_KEY } = process.env;

const mailSink = { send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`) };

function chooseAi() {
  if (process.argv.includes('--no-ai')) return null;
  return AI_BASE_URL ? createAiClient({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY }) : createSampleAi();
}

/** The app's addresses lead to Expo's server, in place of a build. */
async function redirectsToExpo(app) {
  const appPaths = { '/': '/app/', '/tv': '/app/tv' };
  for (const path of ['/', '/tv', '/app', '/app/*']) {
    app.get(path, (request, reply) => reply.redirect(APP_URL + (appPaths[path] ?? request.url)));
  }
  // The public pages may load nothing from another origin.
  app.get('/app/favicon.ico', async (request, reply) =>
    reply.type('image/png').send(await readFile('assets/favicon.png')),
  );
}

await seedOnce({ databaseUrl: DATABASE_URL, publicUrl: PUBLIC_URL });
const { app } = await startServer({
  databaseUrl: DATABASE_URL,
  host: HOST,
  port: Number(PORT),
  publicUrl: PUBLIC_URL,
  appOrigins: [APP_URL, ...['localhost', '127.0.0.1'].map((name) => `http://${name}:${new URL(APP_URL).port}`)],
  mailer: mailSink,
  ai: chooseAi(),
  web: redirectsToExpo,
});
closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await app.close();
});

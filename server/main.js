import { fileURLToPath } from 'node:url';
import { SECOND } from '@tallyho/rules/time';
import closeWithGrace from 'close-with-grace';
import { createAiClient } from './ai/aiClient.js';
import { readConfig } from './config.js';
import { createSmtpMailer } from './core/mailer.js';
import { webApp } from './core/webApp.js';
import { startServer } from './start.js';

try {
  const { mail, ai, ...config } = readConfig(process.env);
  const { app } = await startServer({
    ...config,
    mailer: createSmtpMailer(mail),
    ai: ai && createAiClient(ai),
    web: webApp(fileURLToPath(new URL('../dist', import.meta.url))),
  });
  closeWithGrace({ delay: 10 * SECOND }, async ({ err }) => {
    if (err) console.error(err.stack ?? err);
    await app.close();
  });
  console.log(`Tallyho is listening on ${app.listeningOrigin}`);
} catch (error) {
  console.error(`Tallyho cannot start:\n${error.message || error.code}`);
  process.exit(1);
}

// Exports the web app to dist/, with its service worker and compressed copies for the server to send as they are.
import { execSync } from 'node:child_process';
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { writeServiceWorker } from './serviceWorker.js';

// Quality 11 saves a few percent more and takes thirty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

execSync('npx expo export --platform web', {
  stdio: 'inherit',
  // The built web app talks to its own origin, whatever address the phone apps are given.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: '' },
});

await writeServiceWorker('dist');

const files = await readdir('dist', { recursive: true });
await Promise.all(files.filter((file) => /\.(js|ttf|wasm)$/.test(file)).map((file) => compress(`dist/${file}`)));

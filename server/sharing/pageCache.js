import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';

const CACHE_BYTES = 8 * 1024 * 1024;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6, [constants.BROTLI_PARAM_LGWIN]: 18 } };

const inEachEncoding = async (html) => ({
  br: await promisify(brotliCompress)(html, BROTLI),
  gzip: await promisify(gzip)(html),
  identity: Buffer.from(html),
});

/**
 * Gives `pageFor(stamp, render)`: a page's bytes in each content encoding. The stamp is read from the database on
 * every request and changes with anything on the page, so no process ever has to be told to forget one.
 */
export function createPageCache() {
  const pages = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (page) => page.br.length + page.gzip.length + page.identity.length,
    fetchMethod: (key, stale, { context: render }) => render().then((html) => html && inEachEncoding(html)),
    // A page that is pushed out while it renders is still owed to those who wait for it.
    ignoreFetchAbort: true,
  });
  return (stamp, render) => pages.fetch(JSON.stringify(stamp), { context: render });
}

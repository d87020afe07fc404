/**
 * A request that succeeds, for every route. Each is made from a seeded account, and can be made again and again.
 *
 * Sample: `{at, query, body, caller}`, where `at` fills the path's parameters in order. One that is no plain request has
 * its own `send()`, and one that leaves no account behind is `final`.
 */
import { startSignIn } from '../../accounts/tokens.js';
import { apiCaller } from '../client.js';
import { ACCOUNT_SAMPLES } from './accountSamples.js';
import { BANK_SAMPLES } from './bankSamples.js';
import { NIGHT_SAMPLES } from './nightSamples.js';
import { PLANNING_SAMPLES } from './planningSamples.js';
import { SEASON_SAMPLES } from './seasonSamples.js';

const SAMPLES = { ...BANK_SAMPLES, ...PLANNING_SAMPLES, ...NIGHT_SAMPLES, ...SEASON_SAMPLES, ...ACCOUNT_SAMPLES };

/** The routes in an order in which no sample spoils a later one. Throws if one has no sample. */
export function inSampleOrder(routes) {
  const names = Object.keys(SAMPLES);
  const lacking = routes.map(({ name }) => name).filter((name) => !names.includes(name));
  if (lacking.length > 0) throw new Error(`server/testing/samples has no entry for ${lacking.join(', ')}`);
  return routes.toSorted((a, b) => names.indexOf(a.name) - names.indexOf(b.name));
}

/** With a new token and unspent allowances, so that no limit on how often gets in the way. */
export async function makeSample(account, route) {
  const { db, url, host } = account;
  await db.deleteFrom('allowances').execute();
  const caller = { ...host, ...apiCaller(url, await startSignIn({ db, clock: () => new Date() }, host.user.id)) };
  return { at: [], query: {}, caller, ...(await SAMPLES[route.name]({ ...account, host: caller })) };
}

export function sendSample({ method, url }, { at, query, body, caller, send }) {
  if (send) return send();
  const values = [...at];
  const path = url.replace(/:\w+/g, () => encodeURIComponent(String(values.shift()).toWellFormed()));
  return caller.send(method, `${path}?${new URLSearchParams(query)}`, body);
}

import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '@tallyho/rules/limits';
import { formatCount } from '@tallyho/rules/text';
import { MINUTE } from '@tallyho/rules/time';
import { tooOften } from './errors.js';

/**
 * Signed-in requests count per token, since a whole pub shares one IP address. Public routes count per address, and
 * only those that say `config.limitByAddress`.
 */
export async function limitRequests(app) {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE });
  const byToken = app.createRateLimit({
    max: LIMITS.requestsPerMinute,
    keyGenerator: ({ caller }) => caller.tokenHash,
  });
  const byAddress = app.createRateLimit({ max: LIMITS.signedOutRequestsPerMinute });

  app.addHook('onRequest', async (request, reply) => {
    if (!request.caller && !request.routeOptions.config.limitByAddress) return;
    const { isExceeded, max, ttlInSeconds } = await (request.caller ? byToken : byAddress)(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw tooOften(`That is more than ${formatCount(max)} requests a minute. Wait a moment.`);
  });
}

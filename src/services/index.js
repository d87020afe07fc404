import { createApiClient } from './apiClient.js';
import { createNights } from './nights.js';
import { createRealtime } from './realtime.js';
import { createSession } from './session.js';

/**
 * Builds the services that hold state, from the parts of a platform: `{serverUrl, fetch, WebSocket, storage,
 * tokenStorage, newId, now?, later?, onNetworkChange?, onStorageChange?}`, where `later` is `setTimeout`. Each
 * `xService` holds none, and is made from `api`.
 */
export function createServices(platform) {
  const session = createSession(platform);
  const api = createApiClient({ ...platform, session });
  const realtime = createRealtime({ ...platform, session });
  const nights = createNights({ platform, session, api, realtime });
  return { platform, session, api, realtime, nights };
}

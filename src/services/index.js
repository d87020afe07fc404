import { createApiClient } from './apiClient.js';
import { createSession } from './session.js';

/**
 * Builds the services that hold state, from the parts of a platform:
 * `{serverUrl, fetch, WebSocket, storage, tokenStorage, newId}`. Each `xService` holds none, and is made from `api`.
 */
export function createServices(platform) {
  const session = createSession(platform);
  const api = createApiClient({ ...platform, session });
  return { platform, session, api };
}

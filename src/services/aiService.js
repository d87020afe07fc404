import { AI_UNAVAILABLE } from '@tallyho/rules/ai';
import { LIMITS } from '@tallyho/rules/limits';
import { SECOND } from '@tallyho/rules/time';
import { ApiError, isUnreachable } from './apiClient.js';

const PATIENCE = LIMITS.aiTimeoutMs + 5 * SECOND;

export function aiService(api) {
  const call = (path, body, signal) =>
    api.post(path, body, { signal, timeout: PATIENCE }).catch((error) => {
      throw isUnreachable(error) ? new ApiError(0, { code: error.code, message: AI_UNAVAILABLE }) : error;
    });

  return {
    generate: (brief, signal) => call('/ai/generate', brief, signal),
    verify: (question, signal) => call('/ai/verify', { question }, signal),
  };
}

import { MINUTE } from '@tallyho/rules/time';

export const teamService = (api) => ({
  list: (query) => api.get('/teams', { query }),
  create: (team) => api.post('/teams', team),
  update: ({ id, ...changes }) => api.patch(`/teams/${id}`, changes),
  remove: (id) => api.delete(`/teams/${id}`),
  previewMerge: (id, intoId) => api.get(`/teams/${id}/merge`, { query: { intoId } }),
  merge: ({ id, ...merge }) => api.post(`/teams/${id}/merge`, merge, { timeout: MINUTE }),
});

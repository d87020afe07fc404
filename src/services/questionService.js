export const questionService = (api) => ({
  list: (query) => api.get('/questions', { query }),
  facets: () => api.get('/questions/facets'),
  get: (id) => api.get(`/questions/${id}`),
  create: (question) => api.post('/questions', question),
  update: ({ id, ...changes }) => api.patch(`/questions/${id}`, changes),
  updateMany: (idsAndChanges) => api.post('/questions/bulk-edit', idsAndChanges),
  removeMany: (ids) => api.post('/questions/bulk-delete', { ids }),
});

export const sharingService = (api) => ({
  results: (eventId) => api.get(`/events/${eventId}/results`),
  questionStats: (eventId) => api.get(`/events/${eventId}/question-stats`),
  saveAsset: (eventId, asset) => api.post(`/events/${eventId}/share-assets`, asset),
  /** `resource` is `events` or `leagues`. */
  publish: (resource, id) => api.post(`/${resource}/${id}/publish`),
  unpublish: (resource, id) => api.delete(`/${resource}/${id}/publish`),
});

export const roundService = (api) => ({
  add: (eventId, round) => api.post(`/events/${eventId}/rounds`, round),
  update: (eventId, { roundId, ...changes }) => api.patch(`/events/${eventId}/rounds/${roundId}`, changes),
  remove: (eventId, roundId) => api.delete(`/events/${eventId}/rounds/${roundId}`),
  fill: (eventId, draws) => api.post(`/events/${eventId}/fill`, { draws }),
  addQuestions: (eventId, { roundId, questionIds }) =>
    api.post(`/events/${eventId}/rounds/${roundId}/questions`, { questionIds }),
  moveQuestion: (eventId, { questionId, ...place }) => api.patch(`/events/${eventId}/questions/${questionId}`, place),
  removeQuestion: (eventId, questionId) => api.delete(`/events/${eventId}/questions/${questionId}`),
  correctQuestion: (eventId, { questionId, correction }) =>
    api.put(`/events/${eventId}/questions/${questionId}/correction`, { correction }),
});

/** The `options` of a choice field, from an object of labels by value. */
export const choicesOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

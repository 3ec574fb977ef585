export const fieldWork = {};

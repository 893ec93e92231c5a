export const supportMessages = {};

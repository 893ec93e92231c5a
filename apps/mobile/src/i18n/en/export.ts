export const exportMessages = {};

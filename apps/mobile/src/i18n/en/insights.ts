export const insightsMessages = {};

export const appLockMessages = {};

export const bankNotifications = {};

/** Taps a notification that leads to this screen. */
export const followReminder = (page, screen, params = {}) =>
  page.evaluate((open) => window.standIns.notifications.tap({ open }), { screen, params });

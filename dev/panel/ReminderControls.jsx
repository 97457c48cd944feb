export const ReminderControls = () => null;

// The id of the reminder that work is unsent. It has a file of its own because unsent-reminder.js loads the translations,
// which the simulation and the benchmarks cannot import in plain Node.
export const UNSENT_REMINDER_ID = 'unsent-work';

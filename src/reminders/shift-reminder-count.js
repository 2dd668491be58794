import { createContext } from 'react';

/** How many of the user's shifts have a reminder still to ring. Dose reminders leave room for them. */
export const ShiftReminderCount = createContext(0);

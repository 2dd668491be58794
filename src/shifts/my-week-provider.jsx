import { MyWeekContext, useWeekOfShifts } from './use-my-shifts.js';

/** Works out the user's week once, for Home, Clock and her reminders. */
export function MyWeekProvider({ children }) {
  return <MyWeekContext value={useWeekOfShifts()}>{children}</MyWeekContext>;
}

import { MyShiftScreen } from '#src/app/shifts/my-shift.jsx';
import { MyWeekScreen } from '#src/app/shifts/my-week.jsx';
import { ScheduleScreen } from '#src/app/shifts/schedule.jsx';
import { ShiftScreen } from '#src/app/shifts/shift.jsx';
import { ShiftCoverScreen } from '#src/app/shifts/shift-cover.jsx';
import { ShiftEditorScreen } from '#src/app/shifts/shift-editor.jsx';
import { routes } from '#src/navigation/routes.js';

export const shiftsScreens = [
  { name: routes.schedule, component: ScheduleScreen, supervisorOnly: true },
  { name: routes.shift, component: ShiftScreen, supervisorOnly: true },
  { name: routes.shiftEditor, component: ShiftEditorScreen, supervisorOnly: true },
  { name: routes.shiftCover, component: ShiftCoverScreen, supervisorOnly: true },
  { name: routes.myWeek, component: MyWeekScreen },
  { name: routes.myShift, component: MyShiftScreen },
];

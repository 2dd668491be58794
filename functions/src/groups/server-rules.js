import { attendanceRules } from './attendances.js';

export const groupServerRules = { attendances: attendanceRules };

import { useRecords } from '#src/hooks/use-records.js';

/** Whether the phone knows of any shift that is to come, or that was planned for the last 35 days. */
export const useHasSchedule = () => useRecords('shiftPlans', { current: true }).records.length > 0;

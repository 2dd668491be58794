export const visitRules = {
  isRoutine: (before, after) => before.status === 'open' && after.status !== 'open' && after.correctedOutAt == null,

  // A clock-out that loses still ends the visit, or the worker could not clock in to her next one.
  onConflict: (current, changes) =>
    current.status === 'open' && changes.status === 'closed' ? { status: 'closed' } : {},
};

// The times that count: a correction where there is one, and otherwise the punch. `end` is null until the visit has one.
export const visitSpan = (visit) => ({
  start: visit.correctedInAt ?? visit.inAt,
  end: visit.correctedOutAt ?? visit.outAt ?? null,
});

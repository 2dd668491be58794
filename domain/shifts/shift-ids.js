/** A shift keeps its id through every change, since neither its pattern nor its day can change. */
export const shiftIdOf = (patternId, day) => `${patternId}_${day}`;

/** The `{ patternId, day }` of a shift's id, or null for any other text. */
export function parseShiftId(shiftId) {
  const [, patternId, day] = /^(.+)_(\d{4}-\d\d-\d\d)$/.exec(shiftId) ?? [];

  return patternId && Date.parse(day) ? { patternId, day } : null;
}

export const patternIdOf = (plan) => plan.patternId ?? plan.id;

const UNIT_MINUTES = 15;

const COUNTS = {
  started: (minutes) => Math.ceil(minutes / UNIT_MINUTES),
  'eight-minute': (minutes) => Math.floor((minutes + UNIT_MINUTES - 8) / UNIT_MINUTES),
  completed: (minutes) => Math.floor(minutes / UNIT_MINUTES),
};

// The most 15-minute units that a length of time supports under a program's rounding.
export const maxUnits = (minutes, rounding = 'started') => COUNTS[rounding](minutes);

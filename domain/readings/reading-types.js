/** Each type of reading, with the fields that hold its values. */
export const VALUE_FIELDS = {
  bloodPressure: ['systolic', 'diastolic'],
  pulse: ['pulse'],
  temperature: ['temperature'],
  oxygen: ['oxygen'],
  glucose: ['glucose'],
  weight: ['weight'],
  bowel: ['stoolSize', 'stoolType'],
  seizure: ['seizureSeconds'],
};

export const READING_TYPES = Object.keys(VALUE_FIELDS);

export const STOOL_SIZES = ['small', 'medium', 'large'];

/**
 * The values that are read off an instrument, in US units. `likely` is the range outside which a value is probably a slip of
 * the finger or in another unit. It is far wider than what is healthy, which only a client's own limits say.
 */
export const MEASURES = {
  systolic: { unit: 'mmHg', whole: true, likely: [50, 270] },
  diastolic: { unit: 'mmHg', whole: true, likely: [25, 170] },
  pulse: { unit: '/min', whole: true, likely: [25, 230] },
  temperature: { unit: '°F', likely: [90, 108] },
  oxygen: { unit: '%', whole: true, likely: [60, 100], most: 100 },
  glucose: { unit: 'mg/dL', whole: true, likely: [20, 600] },
  weight: { unit: 'lb', likely: [20, 700] },
};

/** What a blood sugar meter shows in place of a number that is beyond its range. Meters differ in where that range ends. */
export const METER_WORDS = ['LO', 'HI'];

/** A measured value for comparing: LO is under every number, and HI over. */
export const levelOf = (value) => ({ LO: -Infinity, HI: Infinity })[value] ?? value;

/** The measures of a type. A bowel movement and a seizure have none, and nor has a type that a later release added. */
export const measuresOf = (readingType) => (VALUE_FIELDS[readingType] ?? []).filter((field) => MEASURES[field]);

import { breachesOf, rangeOf } from '../../../../domain/readings/reading-limits.js';
import { MEASURES, METER_WORDS } from '../../../../domain/readings/reading-types.js';
import { choiceTitle, labelled } from '../format.js';
import { hl7Concept, notesOf } from './bundle.js';

const loinc = (...codes) => codes.map((code) => ({ system: 'http://loinc.org', code }));

// The vital signs have the codes that FHIR R4's vital signs profiles require. A seizure is a finding and not a measurement,
// so its code is SNOMED CT's.
const TYPES = {
  bloodPressure: { category: 'vital-signs', coding: loinc('85354-9') },
  pulse: { category: 'vital-signs', coding: loinc('8867-4') },
  temperature: { category: 'vital-signs', coding: loinc('8310-5') },
  // The second code says that it is by pulse oximetry.
  oxygen: { category: 'vital-signs', coding: loinc('2708-6', '59408-5') },
  weight: { category: 'vital-signs', coding: loinc('29463-7') },
  // Glucose in capillary blood by glucometer.
  glucose: { category: 'laboratory', coding: loinc('41653-7') },
  bowel: { category: 'exam' },
  seizure: { category: 'exam', coding: [{ system: 'http://snomed.info/sct', code: '91175000' }] },
};

const UCUM_UNITS = { mmHg: 'mm[Hg]', '°F': '[degF]', lb: '[lb_av]' };

function quantity(field, value) {
  const unit = field === 'seizureSeconds' ? 's' : MEASURES[field].unit;

  return value && { value, unit, system: 'http://unitsofmeasure.org', code: UCUM_UNITS[unit] ?? unit };
}

function measured(reading, field) {
  const breach = breachesOf(reading).find((one) => one.field === field);
  const { low, high } = {
    ...rangeOf(reading.limitsOnArrival ?? reading.limits, field),
    ...(breach?.limit && { [breach.side]: breach.limit }),
  };

  const isOffScale = METER_WORDS.includes(reading[field]);
  const codes = isOffScale ? { low: '<', high: '>' } : { low: 'L', high: 'H' };

  return {
    ...(isOffScale ? { valueString: reading[field] } : { valueQuantity: quantity(field, reading[field]) }),
    interpretation: [breach && hl7Concept('v3-ObservationInterpretation', codes[breach.side])],
    referenceRange: [{ low: quantity(field, low), high: quantity(field, high) }],
  };
}

function resultOf(reading) {
  const { readingType, stoolSize, stoolType, seizureSeconds } = reading;
  const part = (text, coding, value) => ({ code: { coding, text }, ...value });

  switch (readingType) {
    case 'bloodPressure':
      return {
        component: [
          part('Systolic', loinc('8480-6'), measured(reading, 'systolic')),
          part('Diastolic', loinc('8462-4'), measured(reading, 'diastolic')),
        ],
      };
    case 'bowel':
      return {
        valueBoolean: true,
        component: [
          stoolSize && part('Size', null, { valueCodeableConcept: { text: choiceTitle(stoolSize) } }),
          stoolType &&
            part('Consistency of stool', loinc('11029-6'), {
              valueCodeableConcept: { text: `Bristol type ${stoolType}` },
            }),
        ],
      };
    case 'seizure':
      return {
        valueBoolean: true,
        component: [seizureSeconds && part('Length', null, measured(reading, 'seizureSeconds'))],
      };
    default:
      return measured(reading, readingType);
  }
}

export const readingResources = ({ readings }, { resource, subject, authorOf, time }) =>
  readings.map((reading) => {
    const { readingType, voided, history } = reading;
    const { category, coding } = TYPES[readingType];

    return resource('Observation', reading.id, {
      status: (voided && 'entered-in-error') || (history ? 'corrected' : 'final'),
      category: [hl7Concept('observation-category', category)],
      code: { coding, text: choiceTitle(readingType) },
      subject,
      effectiveDateTime: time(reading.at),
      performer: [authorOf(reading)],
      note: notesOf([reading.notes, labelled('Voided', reading.voidReason)]),
      ...resultOf(reading),
    });
  });

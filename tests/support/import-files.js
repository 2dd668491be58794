import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { planImport } from '#functions/import/plan/plan-import.js';
import { readFiles } from '#functions/import/read-files.js';

export const HEADER = 'Record number,First name,Last name,Date of birth';

export const file = (content, name = 'roster.csv') => ({ name, bytes: Buffer.from(content) });
export const csv = (...lines) => file(lines.join('\n'));
export const ndjson = (...resources) => file(resources.map((one) => JSON.stringify(one)).join('\n'), 'export.ndjson');

// Puts a file on disk until the test ends, and gives its path.
export function saved({ name, bytes }) {
  const folder = mkdtempSync(path.join(tmpdir(), 'porchlight-'));

  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, name), bytes);

  return path.join(folder, name);
}

export const longRoster = (length) =>
  csv(
    `${HEADER},Address,Latitude,Longitude,Program`,
    ...Array.from(
      { length },
      (_, n) => `0${n},Given${n},Family${n},1980-01-15,${n} Elm Street,${39 + n / 1e5},-83,Respite`,
    ),
  );

export const patient = (changes) => ({
  resourceType: 'Patient',
  id: 'p1',
  identifier: [
    { system: 'http://hl7.org/fhir/sid/us-ssn', value: '999-11-2222' },
    { type: { coding: [{ code: 'MR' }] }, value: '007' },
  ],
  name: [{ given: ['José'], family: 'Núñez' }],
  birthDate: '1985-03-04',
  ...changes,
});

export const order = (changes) => ({
  resourceType: 'MedicationRequest',
  id: 'm1',
  status: 'active',
  intent: 'order',
  subject: { reference: 'Patient/p1' },
  medicationCodeableConcept: { text: 'Sertraline 50 MG' },
  dosageInstruction: [{ text: 'One tablet each morning' }],
  ...changes,
});

export const allergy = (text, changes) => ({
  resourceType: 'AllergyIntolerance',
  patient: { reference: 'Patient/p1' },
  code: { text },
  ...changes,
});

// Plans an import without a server. `stored` in the answer is the agency's records afterwards, to plan the next one on.
export async function rehearse(files, stored = {}, { edits, ...choices } = {}) {
  const reading = await readFiles([files].flat(), { today: '2027-01-07', ...choices });
  const plan = planImport(reading, { now: Date.parse('2027-01-07T17:00Z'), stored, edits });
  const after = { ...stored };

  for (const { step, before, effect } of plan.steps) {
    const others = (after[step.entity] ?? []).filter(({ id }) => id !== step.id);

    after[step.entity] = [...others, { id: step.id, ...before, ...effect.changes }];
  }

  return {
    ...plan,
    stored: after,
    faults: plan.problems.map(({ row, code }) => (row ? `${row} ${code}` : code)),
    writes: plan.steps.filter(({ effect }) => effect.status !== 'unchanged').map(({ step }) => step.entity),
    alerts: plan.steps.flatMap(({ effect }) => effect.alert ?? []),
  };
}

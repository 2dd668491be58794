import { expect, test } from 'vitest';

import { allergy, file, ndjson, order, patient, rehearse } from '../../../../tests/support/import-files.js';

const json = (value) => file(JSON.stringify(value, null, 2), 'export.json');
const coded = (code) => ({ coding: [{ code }] });
const sourceOf = async (changes, ...files) =>
  (await rehearse([ndjson(patient(), order(changes)), ...files])).stored.medOrders[0].source;

test('NDJSON, a Bundle and single resources give the same records, in any order', async () => {
  const link = { reference: 'urn:uuid:6a1f' };
  const entry = [{ resource: order({ subject: link }) }, { fullUrl: link.reference, resource: patient() }];
  const { stored } = await rehearse(ndjson(patient(), order()));

  expect(stored.medOrders).toMatchObject([{ clientId: stored.clients[0].id, versions: [] }]);
  expect((await rehearse(json({ resourceType: 'Bundle', entry }))).stored).toEqual(stored);
  expect((await rehearse([json(order()), json(patient())])).stored).toEqual(stored);
});

test('no identifier but the medical record number is kept', async () => {
  const plan = await rehearse(ndjson(patient(), patient({ id: 'p2', identifier: patient().identifier.slice(0, 1) })));

  expect(plan.stored.clients.map(({ recordNo }) => recordNo)).toEqual(['007', 'p2']);
  expect(JSON.stringify(plan)).not.toContain('999-11');
});

test('a patient number is the record number where there is no medical record number', async () => {
  const [ssn, mrn] = patient().identifier;
  const number = { type: coded('PT'), value: '1042' };
  const clientsFrom = async (identifier, stored) =>
    (await rehearse(ndjson(patient({ identifier })), stored)).stored.clients;
  const underHerId = await clientsFrom([{ ...ssn, type: coded('PT') }]);

  expect(await clientsFrom([ssn, number])).toMatchObject([{ recordNo: '1042' }]);
  expect(await clientsFrom([number, mrn])).toMatchObject([{ recordNo: '007' }]);
  expect(underHerId).toMatchObject([{ recordNo: 'p1' }]);
  expect(await clientsFrom([number], { clients: underHerId })).toMatchObject([
    { id: underHerId[0].id, recordNo: 'p1' },
  ]);
});

test('a fault in an order neither hides its stop nor makes it count as missing', async () => {
  const { stored } = await rehearse(ndjson(patient(), order(), order({ id: 'm2' })));
  const later = (status) => rehearse(ndjson(order(), order({ id: 'm2', status, dosageInstruction: 'daily' })), stored);

  expect(await later('stopped')).toMatchObject({ alerts: [{ flag: 'importStopped' }], faults: [] });
  expect(await later('active')).toMatchObject({ alerts: [], writes: [], faults: ['2 badElement'] });
});

test('a code that means "unknown" is neither a drug nor a route', async () => {
  const system = 'http://terminology.hl7.org/CodeSystem/data-absent-reason';
  const unknown = { coding: [{ system, code: 'unknown', display: 'Unknown' }] };
  const { faults } = await rehearse(ndjson(patient(), order({ medicationCodeableConcept: unknown })));

  expect(faults).toEqual(['2 unnamedDrug']);
  expect(await sourceOf({ dosageInstruction: [{ text: 'Daily', route: unknown }] })).toMatchObject({
    dosageText: 'Daily',
  });
});

test('a taper keeps each step, and coded dosage is put into words', async () => {
  const step = (sequence, value) => ({
    sequence,
    doseAndRate: [{ doseQuantity: { value, unit: 'mg' } }],
    timing: { repeat: { frequency: 2, period: 1, periodUnit: 'd', boundsDuration: { value: 3, unit: 'days' } } },
  });
  const { dosageText } = await sourceOf({ dosageInstruction: [step(2, 0.5), { ...step(1, 20), text: 'With food' }] });

  expect(dosageText).toBe(
    'With food (dose 20 mg; 2 times every day; for 3 days)\ndose 0.5 mg; 2 times every day; for 3 days',
  );
});

test('an order without dosage is given none', async () => {
  expect(await sourceOf({ dosageInstruction: undefined })).toMatchObject({ dosageText: null, prn: null });
});

test('the medication may be contained or in another file, and only an RxNorm code is an rxcui', async () => {
  const coding = [
    { system: 'http://snomed.info/sct', code: '1', display: 'Aspirin' },
    { system: 'http://www.nlm.nih.gov/research/umls/rxnorm', code: '1191' },
  ];
  const medication = { resourceType: 'Medication', id: 'd', code: { coding } };
  const naming = (reference) => ({ medicationCodeableConcept: undefined, medicationReference: { reference } });
  const aspirin = { drugName: 'Aspirin', rxcui: '1191' };

  expect(await sourceOf({ ...naming('#d'), contained: [medication] })).toMatchObject(aspirin);
  expect(await sourceOf(naming('https://ehr.test/Medication/d/_history/2'), json(medication))).toMatchObject(aspirin);
});

test('a name too long for its field stands whole in the dosage text', async () => {
  const text = `${'tablet / '.repeat(30)}Pack`;
  const { drugName, dosageText } = await sourceOf({ medicationCodeableConcept: { text } });

  expect(drugName).toHaveLength(200);
  expect(dosageText).toBe(`${text}\nOne tablet each morning`);
});

test('the deceased, and orders that are not to be given, are left out and counted', async () => {
  const orders = [{ status: 'on-hold' }, { doNotPerform: true }, { intent: 'proposal' }, {}];
  const plan = await rehearse(
    ndjson(patient({ deceasedBoolean: true }), ...orders.map((one, n) => order({ ...one, id: `m${n}` })), {
      resourceType: 'Goal',
    }),
  );

  expect(plan).toMatchObject({ writes: [], faults: [] });
  expect(plan.leftOut).toEqual({ deceased: 1, inactiveOrders: 3, theirOrders: 1, otherResources: 1 });
});

test.each([
  [[], undefined],
  [[allergy('Latex'), allergy('LATEX'), allergy('Egg', { verificationStatus: coded('refuted') })], ['Latex']],
  [[allergy('', { code: coded('716186003') })], []],
  [[allergy('', { code: coded('409137002') })], undefined],
])('allergies are "none known" only when a file says so: %#', async (allergies, expected) => {
  expect((await rehearse(ndjson(patient(), ...allergies))).stored.clients[0].allergies).toEqual(expected);
});

test('each bad line is named and the others go on', async () => {
  const { bytes } = ndjson(
    patient(),
    patient({ id: 'p2', identifier: [], birthDate: '1985' }),
    patient({ id: 'p3', name: [{ given: 'Al' }] }),
    order({ subject: { reference: 'Patient/nobody' } }),
    order({ subject: { reference: 'Group/p1' } }),
    order({ status: undefined }),
    order({ medicationCodeableConcept: coded('1191') }),
    allergy(''),
    { name: 'Al' },
  );
  const { faults, writes } = await rehearse(file(`${bytes}\n{"resourceType":"Pat`));

  expect(faults).toEqual([
    '2 partialBirthDate',
    '3 badElement',
    '4 unknownPatient',
    '5 noPatient',
    '6 noStatus',
    '7 unnamedDrug',
    '8 unnamedAllergy',
    '9 notFhir',
    '10 damagedJson',
  ]);
  expect(writes).toEqual(['clients']);
});

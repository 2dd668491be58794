import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { allergy, ndjson, order, patient } from '#tests/support/import-files.js';
import { openPhone } from '#tests/support/phone.js';

const warfarin = order({ id: 'm2', medicationCodeableConcept: { text: 'Warfarin 5 MG' } });
const penicillin = allergy('Unknown', { text: { status: 'additional', div: '<div>Penicillin</div>' } });

test('an order that the next export lacks is shown in the preview and reaches Review', async () => {
  const agency = await newAgency();
  const phone = await openPhone({ size: 'small' });
  const upload = ({ name, bytes }) => phone.upload('Choose a file', { name, mimeType: 'text/plain', buffer: bytes });

  await phone.signIn(agency.supervisor);
  await phone.tap('Agency', 'tab');
  await phone.tap('Import');
  await upload(ndjson(patient(), penicillin, order(), warfarin));
  await phone.tap('Import 3 records');
  await phone.tap('Import more files');
  expect(await agency.all('clients')).toMatchObject([{ allergies: ['Penicillin'] }]);

  await upload(ndjson(patient(), order()));
  await phone.text('These files do not list it.').scrollIntoViewIfNeeded();
  await phone.check('import-missing-order');
  await phone.tap('Import 1 record');
  await phone.tap('Open Review');
  await phone.tap(/Order possibly stopped/);
  await phone.sees('Ask the prescriber whether it has stopped.');
  await phone.check('review-missing-order');
  await phone.tap(/^Open the/);
  await phone.sees('It may have been stopped.');
  await phone.check('order-possibly-stopped');
});

import { expect, test } from 'vitest';

import { newAgency } from '#tests/support/agency.js';
import { openPhone } from '#tests/support/phone.js';

const CRAMPED = { language: 'es-US', textScale: 1.4 };
const STATUS_BAR = 24;
const WRONG_PIN = '481927';
const ALLERGIES = [
  'Penicillin',
  'Sulfonamides',
  'Latex',
  'Bee venom',
  'Shellfish',
  'Codeine',
  'Peanuts',
  'Iodine contrast',
];

// The title, the message, the dots and the error stand in that order, whole, between the status bar and the keys.
async function expectAllInView(phone, name, ...texts) {
  await phone.sees(texts.at(-1));
  await phone.check(name);

  const [title, message, error] = texts.map(phone.text);
  const dots = phone.page.getByRole('img', { name: /de 6/ });
  const boxes = await Promise.all([title, message, dots, error, phone.control('1')].map((part) => part.boundingBox()));
  const edges = [STATUS_BAR, ...boxes.flatMap(({ y, height }) => [y, y + height])].map(Math.round);

  expect(edges, name).toEqual([...edges].sort((a, b) => a - b));
}

test('every PIN screen shows its words, dots and error on a small phone, in Spanish with large text', async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const phone = await openPhone({ size: 'small', biometrics: null, ...CRAMPED });

  await phone.logIn(maria.login);
  await phone.sees('Elija un PIN');
  await phone.enterPin();
  await phone.sees('Escríbalo otra vez');
  await phone.enterPin(WRONG_PIN);
  await expectAllInView(phone, 'pin-choose', 'Elija un PIN', 'Seis dígitos', 'No coinciden');
  await phone.enterPin();
  await phone.sees('Escríbalo otra vez');
  await phone.enterPin();
  await phone.sees('Inicio');

  await phone.restart({ unlock: false });
  await phone.enterPin(WRONG_PIN);
  await expectAllInView(phone, 'pin-wrong', 'Escriba su PIN', 'Maria Delgado', 'Quedan 2 intentos');
  await phone.enterPin(WRONG_PIN);
  await phone.sees('Queda 1 intento');
  await phone.enterPin(WRONG_PIN);
  await phone.set({ airplane: true });
  await phone.tap('Usar su PIN sin conexión');
  await phone.enterPin(WRONG_PIN);
  await expectAllInView(phone, 'pin-offline', 'Escriba su PIN', /^(Espere|Como no se puede)/, 'Quedan 9 intentos');
});

test("eight allergies leave most of a small phone to the client's records, and are a tap away", async () => {
  const agency = await newAgency();
  const maria = await agency.addMember();
  const phone = await openPhone({ size: 'small' });

  await agency.add('clients', { allergies: ALLERGIES, waiverType: 'PASSPORT', waiverId: 'W-77' });
  await phone.signIn(maria);
  await phone.set(CRAMPED);
  await phone.restart();
  await phone.tap('Clientes');
  await phone.tap(/Vance/);
  await phone.sees('8 alergias');
  await phone.check('profile-eight-allergies');

  const { y, height } = await phone.control(/^8 alergias/).boundingBox();

  expect(y + height).toBeLessThan(640 / 3);
  await phone.tap(/^8 alergias/);
  await phone.sees('Expediente de la agencia');
  await phone.check('details-eight-allergies');

  const all = await phone.text(new RegExp(`^Alergias: ${ALLERGIES.join(', ')}$`)).boundingBox();

  expect(all.y + all.height).toBeLessThan(640 / 2);
});

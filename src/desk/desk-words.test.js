import { expect, test } from 'vitest';

import { en } from '#src/i18n/en.js';
import { i18n } from '#src/i18n/i18n.js';

import { rewordForDesk } from './desk-words.js';

const pathsIn = (tree) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [name] : pathsIn(value).map((path) => `${name}.${path}`),
  );

test('each of the desk’s own texts replaces one that the phone has', () => {
  const ofPhone = pathsIn(en);

  expect(pathsIn(en.browser.instead).filter((path) => !ofPhone.includes(path))).toEqual([]);
});

test('the desk never calls itself a phone', () => {
  const paths = pathsIn(en).map((path) => path.replace('.', ':'));
  const aboutThisPhone = paths.filter((path) => /this phone(?! number)/i.test(i18n.t(path, { lng: 'en' })));

  rewordForDesk();

  expect(aboutThisPhone.length).toBeGreaterThan(20);
  expect(aboutThisPhone.filter((path) => /teléfono/.test(i18n.t(path, { lng: 'es' })))).toEqual([]);
  expect(JSON.stringify(i18n.store.data.en)).not.toMatch(/(?<!with one )\btap\b|can take hours/i);
  expect(i18n.t('tasks:notSaved', { lng: 'es' })).toBe('La tarea no se guardó. Púlsela de nuevo.');
  expect(i18n.t('versions:update')).toBe('Reload Porchlight');
  expect(JSON.stringify(i18n.store.data)).not.toMatch(/this phone(?! number)|este teléfono/i);
  expect(i18n.t('auth:notices.signed-out.message')).toBe('Your records were removed from this computer.');
  expect(i18n.t('billing:again.question', { number: 3 })).toBe('Download file 3 again?');
  expect(i18n.t('common:phoneLanguage', { lng: 'es' })).toBe('Igual que el navegador');
  expect(i18n.t('auth:notices.refused.message', { name: 'this phone' })).toContain('of this phone has');
});

test.each(['en', 'es'])('a signer at the desk is handed no phone (%s)', (lng) => {
  rewordForDesk();

  // The agency's setting is about caregivers' phones.
  const { setting, ...signing } = i18n.getResourceBundle(lng, 'signatures');

  expect(JSON.stringify(signing)).not.toMatch(/phone|teléfono/i);
});

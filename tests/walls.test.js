import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  cwd: `${import.meta.dirname}/..`,
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted'),
});

// The file need not exist: its path only decides which walls apply.
async function complaintsAbout(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });

  return messages.map(({ message }) => message).join('\n');
}

const ENGINE = 'The engine imports no feature';

test.for([
  ['src/session/new.js', '#src/medications/use-round.js', ENGINE],
  ['src/store/new.js', '../visits/punch-thunks.js', ENGINE],
  ['src/sync/new.js', '#src/features.js', ENGINE],
  ['src/storage/new.js', '#domain/visits/punches.js', ENGINE],
  ['src/firebase/new.js', '#src/native/secrets.js', ENGINE],
  ['domain/records/new.js', '../visits/punches.js', ENGINE],
  ['domain/calendar/new.js', '../visits/punches.js', ENGINE],
  ['functions/src/records/new.js', '../team/members.js', ENGINE],
  ['functions/src/push/new.js', '../../../domain/visits/punches.js', ENGINE],
  ['domain/visits/new.js', '#src/features.js', 'domain/ is pure'],
  ['domain/visits/new.js', 'node:fs', 'domain/ is pure'],
  ['domain/visits/new.js', 'react', 'domain/ is pure'],
  ['admin/new.js', '#src/i18n/i18n.js', 'shared with the app'],
  ['functions/src/reports/new.js', '../../../src/i18n/i18n.js', 'shared with the app'],
  ['src/team/new.js', '#functions/team/members.js', 'shared with the server'],
  ['src/visits/new.js', '#src/native/location.js', 'imports the adapters'],
  ['src/new.js', './native/location.js', 'imports the adapters'],
  ['src/visits/new.js', 'firebase/firestore', 'through services.backend'],
  ['src/app/new.jsx', '#src/storage/vault.js', 'Screens go through the store'],
  ['src/components/new.jsx', '#src/app/sign-in/unlock.jsx', 'imports no screen'],
  ['src/visits/new.js', '#dev/stand-ins/controls.js', 'imports tooling'],
])('%s may not import %s', async ([file, source, complaint]) => {
  expect(await complaintsAbout(file, `import '${source}';`)).toContain(complaint);
});

test.for([
  ['src/session/new.js', '#src/storage/vault.js'],
  ['src/sync/new.js', '#domain/records/revisions.js'],
  ['src/visits/new.js', '#src/store/drafts.js'],
  ['admin/new.js', '../locales/en/import.json'],
  ['index.js', '#src/native/register-app.jsx'],
])('%s may import %s', async ([file, source]) => {
  expect(await complaintsAbout(file, `import '${source}';`)).toBe('');
});

test.for([
  ['new.js', 'export const total = 1;', 'Only components go here'],
  ['new.jsx', 'export function useTotal() {}', 'Move a shared hook'],
  ['new.jsx', 'export const useTotal = () => 1;', 'Move a shared hook'],
  ['new.jsx', 'const useTotal = () => 1; export { useTotal };', 'Move a shared hook'],
])('src/components/visits/%s may not say `%s`', async ([name, code, complaint]) => {
  expect(await complaintsAbout(`src/components/visits/${name}`, code)).toContain(complaint);
});

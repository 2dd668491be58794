import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { functionsLock } from './lock.js';

const readJson = (path) => JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url), 'utf8'));

describe('functions/package-lock.json', () => {
  const lock = readJson('functions/package-lock.json');
  const { '': own, ...installed } = lock.packages;

  test('has the versions that the tests run on. If not, run `npm run functions-lock`', () => {
    expect(lock).toEqual(functionsLock(readJson('package-lock.json')));
    expect(own.dependencies).toEqual(readJson('functions/package.json').dependencies);
  });

  test('has a checksum for every package, and names no registry', () => {
    expect(Object.entries(installed).filter(([, { integrity, resolved }]) => !integrity || resolved)).toEqual([]);
  });
});

describe('functionsLock', () => {
  const functions = { name: 'server', dependencies: { pdf: '2.0.0' } };

  test('takes what Node would load for the functions, and nothing else', () => {
    const pdf = {
      dependencies: { '@fonts/kit': '^1' },
      optionalDependencies: { fast: '^1' },
      peerDependencies: { react: '*' },
      peerDependenciesMeta: { react: { optional: true } },
    };
    const kit = { dependencies: { zip: '^1' } };
    const { packages } = functionsLock({
      packages: {
        functions,
        'functions/node_modules/pdf': pdf,
        'node_modules/@fonts/kit': kit,
        'node_modules/@fonts/kit/node_modules/zip': { version: '1.0.0' },
        'node_modules/fast': { devOptional: true },
        'node_modules/pdf': { version: '1.0.0' },
        'node_modules/react': {},
        'node_modules/zip': { version: '2.0.0' },
      },
    });

    expect(packages).toEqual({
      '': functions,
      'node_modules/@fonts/kit': kit,
      'node_modules/@fonts/kit/node_modules/zip': { version: '1.0.0' },
      'node_modules/fast': { optional: true },
      'node_modules/pdf': pdf,
    });
  });

  test('refuses to put two versions in one place', () => {
    const packages = {
      functions,
      'functions/node_modules/pdf': { dependencies: { forms: '^1' } },
      'node_modules/forms': { dependencies: { pdf: '^1' } },
      'node_modules/pdf': {},
    };

    expect(() => functionsLock({ packages })).toThrow('two versions of node_modules/pdf');
  });
});

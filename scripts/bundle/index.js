// Builds both release bundles as Xcode and Gradle do, compiles them for Hermes and checks what is inside.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

import settings from '../settings.cjs';
import { largestPackages, readModules } from './modules.js';
import { problemsIn } from './problems.js';

const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

process.chdir(path.join(import.meta.dirname, '../..'));
mkdirSync('dist/bundle', { recursive: true });

// No app is made from these files, so the check needs no secrets.
const unset = Object.entries(settings.appSettings()).flatMap(([name, value]) => (value ? [] : [name]));
const env = { ...process.env, ...Object.fromEntries(unset.map((name) => [name, 'unset'])) };

if (unset.length > 0) console.log(`Checking with placeholders for ${unset.join(', ')}.`);

for (const platform of ['ios', 'android']) {
  const [bundle, map, bytecode] = ['js', 'js.map', 'hbc'].map((extension) => `dist/bundle/${platform}.${extension}`);
  const metro = `bundle --entry-file index.js --platform ${platform} --dev false --minify false --assets-dest dist/bundle`;

  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...metro.split(' '), '--bundle-output', bundle, '--sourcemap-output', map],
    { env, stdio: ['ignore', 'ignore', 'inherit'] },
  );

  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-fstrip-function-names', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );

  const modules = readModules(bundle, map);
  const problems = modules.flatMap(problemsIn);

  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(2)} MB of bytecode, ${modules.length} modules`);
  console.log(`  Largest, by their share of the source: ${largestPackages(modules).join(', ')}`);
  problems.forEach((problem) => console.error(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

// Builds both release bundles as Xcode and Gradle do, compiles them for Hermes and checks what is inside.
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import { buildBundle, PLATFORMS } from './build.js';
import { largestPackages, readModules } from './modules.js';
import { problemsIn } from './problems.js';

const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const BUDGET_MB = 12;

process.chdir(path.join(import.meta.dirname, '../..'));

for (const platform of PLATFORMS) {
  const { bundle, map } = await buildBundle(platform, 'dist/bundle');
  const bytecode = `dist/bundle/${platform}.hbc`;

  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, bundle],
    { stdio: 'inherit' },
  );

  const modules = readModules(bundle, map);
  const problems = modules.flatMap(problemsIn);
  const megabytes = statSync(bytecode).size / 1e6;

  if (megabytes > BUDGET_MB) problems.push(`The bytecode is over its budget of ${BUDGET_MB} MB`);

  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${modules.length} modules`);
  console.log(`  Largest, by their share of the source: ${largestPackages(modules).join(', ')}`);
  problems.forEach((problem) => console.error(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

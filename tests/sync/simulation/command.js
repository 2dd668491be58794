import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import chunk from 'lodash/chunk.js';
import mergeWith from 'lodash/mergeWith.js';
import range from 'lodash/range.js';

import { simulate } from './run.js';

const USAGE = 'Usage: npm run simulate -- [--seed N] [--runs N] [--jobs N]. Each N is a whole number from 1.';

function readOptions() {
  const option = (value) => ({ type: 'string', default: String(value) });

  try {
    const { values } = parseArgs({
      options: { seed: option(1), runs: option(200), jobs: option(availableParallelism()) },
    });

    if (Object.values(values).every((value) => /^[1-9]\d{0,8}$/.test(value))) return values;
  } catch (error) {
    console.error(error.message);
  }

  console.error(USAGE);
  process.exit(2);
}

async function runSeeds(seeds) {
  const results = [];

  for (const seed of seeds) {
    const { trace, ...result } = await simulate({ seed }).catch((error) => ({ problems: [error.stack], counts: {} }));

    results.push({ seed, ...result, trace: seeds.length === 1 ? trace : undefined });
  }

  return results;
}

async function main() {
  const { seed, runs, jobs } = readOptions();
  const shares = chunk(range(Number(seed), Number(seed) + Number(runs)), Math.ceil(runs / jobs));
  const inWorker = (seeds) =>
    once(new Worker(new URL(import.meta.url), { workerData: seeds, env: { NODE_ENV: 'production' } }), 'message');
  const results = (await Promise.all(shares.map(inWorker))).flat(2);
  const totals = results.reduce((sum, { counts }) => mergeWith(sum, counts, (a = 0, b) => a + b), {});
  const failed = results.filter(({ problems }) => problems.length > 0);

  if (results.length === 1) console.log(results[0].trace?.join('\n'));
  for (const name of Object.keys(totals).sort()) console.log(String(totals[name]).padStart(9), name);
  for (const run of failed) console.log(`Seed ${run.seed}:\n  ${run.problems.join('\n  ')}`);
  console.log(`${failed.length} of ${runs} runs broke a promise.`);
  if (failed.length > 0 && results.length > 1)
    console.log(`See one step by step: npm run simulate -- --seed ${failed[0].seed} --runs 1`);
  process.exitCode = failed.length > 0 ? 1 : 0;
}

if (isMainThread) await main();
else parentPort.postMessage(await runSeeds(workerData));

import partition from 'lodash/partition.js';
import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer } from 'vitest/node';

const SERVER_TESTS = ['tests/{functions,rules}/**/*.test.js', '**/*.server.test.js'];
const E2E_TESTS = ['tests/e2e/**/*.test.js'];
const RELEASE_TESTS = ['tests/release/**/*.test.js'];
const NOT_OURS = [...defaultExclude, '{.cache,android,ios,vendor}/**', 'src/native/**'];
const SHARED_PROCESS = { isolate: false, setupFiles: 'tests/support/fresh-modules.js' };

// The limits only end a test that hangs, so they leave room for a busy machine.
const project = (name, timeoutMs, options) => ({
  test: {
    name,
    exclude: NOT_OURS,
    testTimeout: timeoutMs,
    hookTimeout: timeoutMs,
    expect: { poll: { timeout: 30_000, interval: 200 } },
    ...options,
  },
});

// The emulator's queries slow down as tests fill it. These files make thousands, so they go first.
const MOST_QUERIES = /tests\/(rules\/|sync\/simulation\.server)/;

class MostQueriesFirst extends BaseSequencer {
  async sort(files) {
    return partition(await super.sort(files), ({ moduleId }) => MOST_QUERIES.test(moduleId)).flat();
  }
}

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    maxWorkers: '100%',
    sequence: { sequencer: MostQueriesFirst },
    teardownTimeout: 30_000,
    projects: [
      project('unit', 60_000, {
        include: ['**/*.test.{js,jsx}'],
        exclude: [...NOT_OURS, ...SERVER_TESTS, ...E2E_TESTS, ...RELEASE_TESTS],
      }),
      project('server', 120_000, { include: SERVER_TESTS, globalSetup: 'tests/support/servers-setup.js' }),
      project('e2e', 300_000, {
        include: E2E_TESTS,
        ...SHARED_PROCESS,
        globalSetup: ['tests/support/servers-setup.js', 'tests/support/preview-setup.js'],
      }),
      project('release', 600_000, {
        include: RELEASE_TESTS,
        // The phone's own zone is far from any agency's, so that a time shown in it fails the test.
        env: { TZ: 'Asia/Tokyo' },
        globalSetup: ['tests/support/servers-setup.js', 'tests/release/bundles-setup.js'],
      }),
    ],
  },
});

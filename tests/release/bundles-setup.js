import path from 'node:path';

import { ROOT, testAddresses } from '#dev/stack/settings.js';

import { buildBundle, PLATFORMS } from '../../scripts/bundle/build.js';

// Every run builds anew, so that no test sees a stale bundle. Metro's own cache spares it the unchanged files.
export async function setup({ provide }) {
  const folder = path.join(ROOT, `.cache/release-${testAddresses.ports.preview}`);
  const build = async (platform) => [platform, (await buildBundle(platform, folder)).bundle];

  provide('bundles', Object.fromEntries(await Promise.all(PLATFORMS.map(build))));
}

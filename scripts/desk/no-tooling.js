import path from 'node:path';

const TOOLING = /^(bench|dev|tests)\//;

/** A Vite plugin that fails the build if it has any module from the project's tooling. */
export const noTooling = (root) => ({
  name: 'no-tooling',

  buildEnd() {
    const found = [...this.getModuleIds()]
      .map((id) => path.relative(root, id).replaceAll(path.sep, '/'))
      .filter((file) => TOOLING.test(file));

    if (found.length > 0) this.error(`Development code must not be in the desk: ${found.join(', ')}`);
  },
});

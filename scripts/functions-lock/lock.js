const WORKSPACE = 'functions';

// Where Node finds a package from a folder: in the nearest node_modules, going up.
function locate(packages, folder, name) {
  const path = `${folder && `${folder}/`}node_modules/${name}`;

  if (packages[path]) return path;

  return folder ? locate(packages, folder.slice(0, Math.max(folder.lastIndexOf('/node_modules/'), 0)), name) : null;
}

const needsOf = ({ dependencies, optionalDependencies, peerDependencies = {}, peerDependenciesMeta = {} }) => [
  ...Object.keys({ ...dependencies, ...optionalDependencies }),
  ...Object.keys(peerDependencies).filter((name) => !peerDependenciesMeta[name]?.optional),
];

function pathsNeeded(packages) {
  const paths = new Set([WORKSPACE]);

  // A Set's loop also visits what is added to it on the way.
  for (const path of paths) {
    const found = needsOf(packages[path]).map((name) => locate(packages, path, name));

    found.filter(Boolean).forEach((next) => paths.add(next));
  }

  return [...paths];
}

/**
 * The part of the project's lock file that the functions need, as a lock file for functions/ alone. A deploy uploads only
 * that folder, and npm writes no lock file for a workspace.
 */
export function functionsLock({ lockfileVersion, packages }) {
  const locked = {};

  for (const path of pathsNeeded(packages).sort()) {
    const { devOptional, ...entry } = packages[path];
    const ownPath = path.startsWith(WORKSPACE) ? path.slice(WORKSPACE.length + 1) : path;

    if (locked[ownPath]) throw new Error(`The functions need two versions of ${ownPath}. Run npm dedupe.`);
    locked[ownPath] = devOptional ? { ...entry, optional: true } : entry;
  }

  return { name: packages[WORKSPACE].name, lockfileVersion, requires: true, packages: locked };
}

import { CommandError } from './command-line.js';

// Each command is a module with `usage` and `run(args)`, loaded only when it is asked for.
const commands = {
  appoint: () => import('./appoint.js'),
  create: () => import('./create.js'),
  import: () => import('./import.js'),
  'on-call': () => import('./on-call.js'),
  'set-up-code': () => import('./set-up-code.js'),
  'sign-in': () => import('./sign-in.js'),
  upgrade: () => import('./upgrade.js'),
};

const [name, ...args] = process.argv.slice(2);

try {
  if (!Object.hasOwn(commands, name)) {
    const names = Object.keys(commands).join(', ');

    throw new CommandError(`Usage: npm run agency -- COMMAND [--help]\nCommands: ${names}`);
  }

  const { run, usage } = await commands[name]();

  if (args.includes('--help')) console.log(usage);
  else await run(args);
} catch (error) {
  if (!(error instanceof CommandError || String(error.code).startsWith('ERR_PARSE_ARGS'))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}

// Metro, Babel and Gradle all read the build settings through this module. .env.example is the list of their names.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

function readEnvFile(name) {
  const file = path.join(__dirname, '..', name);

  return existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};
}

const NAMES = Object.keys(readEnvFile('.env.example'));

function readSettings(environment = process.env, file = readEnvFile('.env')) {
  return Object.fromEntries(NAMES.map((name) => [name, (environment[name] || file[name] || '').trim()]));
}

/** The settings that go into the JavaScript bundle. Signing secrets never do. */
function appSettings(settings = readSettings()) {
  return Object.fromEntries(Object.entries(settings).filter(([name]) => !name.startsWith('ANDROID_')));
}

function requireSettings(settings) {
  const missing = Object.keys(settings).filter((name) => !settings[name]);

  if (missing.length > 0) {
    throw new Error(`A release needs ${missing.join(', ')}. Set them in .env or the environment (see .env.example)`);
  }
}

module.exports = { appSettings, readSettings, requireSettings };

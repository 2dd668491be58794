// The entry of a debug build: the phone's real services, against the servers that `npm run dev` starts.
import { addressesFrom, DEFAULT_PORT } from '#dev/addresses.js';
import { registerApp } from '#src/native/register-app.jsx';

registerApp({ firebase: addressesFrom(DEFAULT_PORT).firebase });

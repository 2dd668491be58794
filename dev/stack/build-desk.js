import { buildDesk } from '../../scripts/desk/build.js';

await buildDesk(JSON.parse(process.argv[2]));

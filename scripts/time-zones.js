// Writes domain/calendar/time-zones.js from the installed moment-timezone, whose own data runs from the 1800s to 2499.
import 'moment-timezone/moment-timezone-utils.js';

import { writeFileSync } from 'node:fs';
import moment from 'moment-timezone';

const { tz } = moment;
const all = { version: tz.dataVersion, zones: tz.names().map((name) => tz.zone(name)), links: [] };
const { version, zones, links } = tz.filterLinkPack(all, 2000, 2100);

writeFileSync(
  new URL('../domain/calendar/time-zones.js', import.meta.url),
  `// The IANA time zones from 2000 to 2100, as moment-timezone packs them. \`npm run time-zones\` writes this file.
export const timeZones = ${JSON.stringify({ version, zones, links }, null, 2)};
`,
);

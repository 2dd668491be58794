const NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;

// The second number of a pair in a link. Without decimals it has to end its part of the link, or the search for an address,
// such as `?q=12,+34th+Street`, would be read as a position.
const LAST_NUMBER = String.raw`[-+]?\d{1,3}(?:\.\d+(?!\w|\+\w)|(?=$|[&#;?!]|,[\d.]+[zm]))`;

// Longer than any map's link.
const MAX_LENGTH = 4000;

// A map's link can contain both its pin and the centre of its view, so the pin's forms come first.
const IN_LINKS = [
  `!3d(${NUMBER})!4d(${LAST_NUMBER})`,
  `[?&]mlat=(${NUMBER})&mlon=(${LAST_NUMBER})`,
  `[?&](?:q|query|ll|coordinate|destination)=(${NUMBER}),[ +]?(${LAST_NUMBER})`,
  `(?:@|geo:)(${NUMBER}),(${LAST_NUMBER})`,
].map((pattern) => new RegExp(pattern));

const DECIMAL = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${DECIMAL})\s*(?:°\s*(?:(${DECIMAL})\s*'\s*(?:(${DECIMAL})\s*")?)?)?`;
const PAIR = new RegExp(String.raw`^${ANGLE}\s*([NS])?(?:\s*[,;]\s*|\s+)${ANGLE}\s*([EWO])?$`, 'i');

function degrees(whole, minutes = 0, seconds = 0, side = '') {
  const size = Math.abs(whole) + minutes / 60 + seconds / 3600;

  return Number((whole.startsWith('-') || /[SWO]/i.test(side) ? -size : size).toFixed(7));
}

function pairIn(text) {
  const link = IN_LINKS.map((pattern) => text.replace(/%2C/gi, ',').match(pattern)).find(Boolean);

  if (link) return [degrees(link[1]), degrees(link[2])];

  const plain = text
    .replace(/[() ]+/g, (run) => (run.includes(' ') ? ' ' : ''))
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .trim();
  // Two commas between digits can only be decimal commas, while one is the separator.
  const parts = (plain.match(/\d,\d/g)?.length === 2 ? plain.replace(/(\d),(\d)/g, '$1.$2') : plain).match(PAIR);

  // "39,96" is far more often half of a position than a whole one.
  return parts && /[.° ]|,.*,|^0,0$/.test(plain) ? [degrees(...parts.slice(1, 5)), degrees(...parts.slice(5))] : null;
}

// Reads a position as people copy it from a map. Gives { value: { lat, lng } } or { cause }.
export function parseCoordinates(text) {
  // PAIR would try every way of splitting a run of spaces, so each run becomes one space.
  const tidy = text.replace(/\s+/g, ' ').trim();
  const pair = tidy.length <= MAX_LENGTH && pairIn(tidy);

  if (!pair) return { cause: /https?:/.test(text) ? 'linkWithoutPosition' : 'unreadable' };

  const [lat, lng] = pair;

  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return { cause: 'outOfRange' };

  return lat === 0 && lng === 0 ? { cause: 'zero' } : { value: { lat, lng } };
}

export const writeCoordinates = ({ lat, lng }) => [lat, lng].map((value) => Number(value.toFixed(7))).join(', ');

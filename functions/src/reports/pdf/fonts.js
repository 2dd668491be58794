import { createRequire } from 'node:module';
import memoize from 'lodash/memoize.js';

const { resolve } = createRequire(import.meta.url);

function family(regular, bold) {
  const [normal, heavy] = [regular, bold].map((file) => resolve(file));

  return { normal, bold: heavy, italics: normal, bolditalics: heavy };
}

const noto = (folder, name) =>
  family(...['400Regular', '700Bold'].map((weight) => `@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`));

// pdfmake sets every line from left to right, which would put the words of an Arabic or Hebrew name in the wrong order.
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\t\r\n]/gu;

/**
 * The PDFs' font `families`, as pdfmake takes them, and `fontFor`, which names the first family that can print a
 * character with its accents. A font's file is read only once a character is in none of the fonts before it.
 */
export async function loadFonts() {
  const { openSync } = await import('fontkit');
  const { default: standard } = await import('pdfmake/fonts/Roboto.js');
  const families = {
    Roboto: standard.Roboto,
    NotoEmoji: noto('noto-emoji', 'NotoEmoji'),
    DejaVuSans: family('dejavu-fonts-ttf/ttf/DejaVuSans.ttf', 'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
    NotoSansSC: noto('noto-sans-sc', 'NotoSansSC'),
    NotoSansKR: noto('noto-sans-kr', 'NotoSansKR'),
  };
  const opened = memoize((name) => openSync(families[name].normal));

  function fontFor(character) {
    if (RIGHT_TO_LEFT.test(character)) return undefined;

    const points = [...character.replace(INVISIBLE, '')].map((one) => one.codePointAt(0));

    return Object.keys(families).find((name) => points.every((point) => opened(name).hasGlyphForCodePoint(point)));
  }

  return { families, fontFor };
}

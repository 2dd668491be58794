// Redraws the app icons, launch images and notification icon from the app's own Mark component.
import path from 'node:path';
import { build } from 'esbuild';

import { colors } from '#src/theme/tokens.js';
import { launchChromium } from '#tests/support/chromium.js';

const IOS = 'ios/Porchlight/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// `fill` is the share of the picture that the mark takes, glow included.
const PICTURES = [
  { file: `${IOS}/AppIcon.appiconset/icon.png`, size: 1024, fill: 0.86, ground: 'square' },
  ...[2, 3].map((scale) => ({ file: `${IOS}/LaunchMark.imageset/mark@${scale}x.png`, size: 128 * scale })),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    { file: `${ANDROID}/mipmap-${density}/ic_launcher.png`, size: 48 * scale, fill: 0.86, ground: 'rounded' },
    { file: `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, size: 108 * scale, fill: 0.58 },
    { file: `${ANDROID}/drawable-${density}/launch_mark.png`, size: 128 * scale },
    { file: `${ANDROID}/drawable-${density}/ic_notification.png`, size: 24 * scale, silhouette: true },
  ]),
];

const DRAW_MARK = `
  import { ThemeProvider } from '@rneui/themed';
  import { createRoot } from 'react-dom/client';
  import { Mark } from '#src/components/mark.jsx';
  import { theme } from '#src/theme/theme.js';

  createRoot(document.querySelector('main')).render(<ThemeProvider theme={theme}><Mark /></ThemeProvider>);
`;

const styleOf = ({ fill = 1, ground, silhouette }) => `<style>
  body { margin: 0 }
  main { display: grid; height: 100vh; place-items: center; background: ${ground ? colors.evening : 'none'} }
  svg { height: ${fill * 100}vh; width: ${fill * 100}vw }
  ${ground === 'rounded' ? 'main { border-radius: 22% }' : ''}
  ${silhouette ? 'svg { filter: brightness(0) invert(1) } svg > circle { display: none }' : ''}
</style>`;

process.chdir(path.join(import.meta.dirname, '..'));

const { outputFiles } = await build({
  stdin: { contents: DRAW_MARK, loader: 'jsx', resolveDir: process.cwd() },
  alias: { 'react-native': 'react-native-web' },
  bundle: true,
  define: { __DEV__: 'false', global: 'window' },
  jsx: 'automatic',
  loader: { '.js': 'jsx', '.png': 'empty', '.ttf': 'empty' },
  logLevel: 'error',
  resolveExtensions: ['.web.js', '.js'],
  write: false,
});

const browser = await launchChromium();

try {
  const page = await browser.newPage();

  await page.setContent('<main></main>');
  await page.addScriptTag({ content: outputFiles[0].text });
  const mark = await page.locator('svg').evaluate((svg) => svg.outerHTML);

  for (const picture of PICTURES) {
    await page.setViewportSize({ height: picture.size, width: picture.size });
    await page.setContent(`${styleOf(picture)}<main>${mark}</main>`);
    // The App Store refuses an icon that has an alpha channel.
    await page.screenshot({ omitBackground: picture.ground !== 'square', path: picture.file });
  }
} finally {
  await browser.close();
}

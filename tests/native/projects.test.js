// The native projects are not compiled in tests, so these read them for what would break a build's features or its upload.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const read = (file) => readFileSync(file, 'utf8');
const info = read('ios/Porchlight/Info.plist');

const libraries = Object.keys(JSON.parse(read('package.json')).dependencies).filter((name) =>
  name.includes('react-native'),
);

// Libraries that bring a privacy manifest of their own answer for their calls themselves.
const librarySource = libraries
  .map((name) => readdirSync(`node_modules/${name}`, { recursive: true }).map((file) => `node_modules/${name}/${file}`))
  .filter((files) => !files.some((file) => file.endsWith('.xcprivacy')))
  .flatMap((files) => files.filter((file) => /\.(swift|mm?)$/.test(file)).map(read))
  .join('\n');

test('the privacy manifest gives a reason for each listed API that a library calls', () => {
  const calls = {
    DiskSpace: /systemFreeSize|volumeAvailableCapacity|statv?fs\(/i,
    FileTimestamp: /modificationDate|creationDate/i,
    SystemBootTime: /systemUptime|mach_absolute_time/,
    UserDefaults: /UserDefaults/,
    ActiveKeyboards: /activeInputModes/,
  };
  const used = Object.keys(calls).filter((category) => calls[category].test(librarySource));

  expect(used).toContain('DiskSpace');
  for (const category of used)
    expect(read('ios/Porchlight/PrivacyInfo.xcprivacy')).toContain(`NSPrivacyAccessedAPICategory${category}<`);
});

test.for(['en', 'es'])('every purpose string, the two for Photos among them, is in %s', (language) => {
  const purposes = info.match(/(?<=<key>)NS\w+UsageDescription(?=<)/g);

  expect(purposes).toEqual(
    expect.arrayContaining(['NSPhotoLibraryUsageDescription', 'NSPhotoLibraryAddUsageDescription']),
  );
  for (const key of purposes)
    expect(read(`ios/Porchlight/${language}.lproj/InfoPlist.strings`)).toContain(`"${key}" =`);
});

test('the scene manifest names a class that exists, and every source file is compiled', () => {
  const [, delegate] = info.match(/UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/);
  const sources = readdirSync('ios/Porchlight').filter((file) => /\.(swift|mm?)$/.test(file));

  expect(read(`ios/Porchlight/${delegate}.swift`)).toContain(`class ${delegate}: UIResponder, UIWindowSceneDelegate`);
  for (const file of sources)
    expect(read('ios/Porchlight.xcodeproj/project.pbxproj')).toContain(`/* ${file} in Sources */,`);
});

test('the Android manifest asks for exact alarms on every version, whatever limit a library sets', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(
    /SCHEDULE_EXACT_ALARM"\s+tools:remove="android:maxSdkVersion"/,
  );
});

test("a library that fixes its Android SDK below AndroidX's 34 is given the app's", () => {
  const fixedSdk = (file) => existsSync(file) && read(file).match(/compileSdk(?:Version)?[ =]+(\d+)/)?.[1];
  const tooOld = libraries.filter((name) => (fixedSdk(`node_modules/${name}/android/build.gradle`) || Infinity) < 34);
  const raised = read('android/build.gradle').match(/(?<=project\(":)[\w-]+(?="\)\.afterEvaluate)/g) ?? [];

  expect(raised).toEqual(tooOld);
});

test('React Native still compiles the view that the print library extends on iOS', () => {
  expect(read('node_modules/react-native-print/ios/RNPrint/RNPrint.h')).toContain('RNPrint : RCTView');
  expect(read('node_modules/react-native/React/Views/RCTView.m')).not.toContain('RCT_REMOVE_LEGACY');
});

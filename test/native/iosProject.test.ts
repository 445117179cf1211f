import {readFileSync} from 'node:fs';
import {name as appName} from '../../app.json';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/presentation/palette';
import {
  listFontFileNames,
  readCompactXml,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const APP_DIRECTORY = 'ios/KafkaCapacityPlanner';
const ASSETS_DIRECTORY = `${APP_DIRECTORY}/Images.xcassets`;
const FONT_FILE_NAMES = listFontFileNames('assets/fonts');

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readCompactXml(`${APP_DIRECTORY}/Info.plist`);
const privacyManifest = readCompactXml(`${APP_DIRECTORY}/PrivacyInfo.xcprivacy`);

test('the only usage description is the one that the linked Photos framework requires', () => {
  expect(infoPlist.match(/NS\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
});

test('the privacy manifest declares no collected data', () => {
  expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
});

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
});

test.each([
  ['DiskSpace', 'E174.1'],
  ['FileTimestamp', 'C617.1'],
  ['SystemBootTime', '35F9.1'],
  ['UserDefaults', 'CA92.1'],
])('the privacy manifest declares %s access with reason %s', (category, reasonCode) => {
  expect(privacyManifest).toContain(
    `<string>NSPrivacyAccessedAPICategory${category}</string>` +
      `<key>NSPrivacyAccessedAPITypeReasons</key><array><string>${reasonCode}</string>`,
  );
});

test.each(FONT_FILE_NAMES)('Info.plist registers %s', fileName => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test.each([...FONT_FILE_NAMES, 'PrivacyInfo.xcprivacy'])('Xcode bundles %s', fileName => {
  expect(readProjectFile(`${APP_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
    `/* ${fileName} in Resources */,`,
  );
});

test('the app icon has no alpha channel', () => {
  const iconPath = resolveProjectPath(`${ASSETS_DIRECTORY}/AppIcon.appiconset/app-icon.png`);

  expect(readFileSync(iconPath)[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

test('the launch backgrounds equal the theme backgrounds', () => {
  const {colors} = JSON.parse(
    readProjectFile(`${ASSETS_DIRECTORY}/AppBackground.colorset/Contents.json`),
  );

  const hexColors = colors
    .map(({color}) => color.components)
    .map(({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([LIGHT_PALETTE.background, DARK_PALETTE.background]);
});

test('SceneDelegate starts the component that index.js registers', () => {
  expect(readProjectFile(`${APP_DIRECTORY}/SceneDelegate.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('other apps can open text files with the app', () => {
  expect(infoPlist).toContain('<key>LSItemContentTypes</key><array><string>public.text</string>');
});

// Reading a received file moves it.
test("a received file is a copy of the user's file", () => {
  expect(infoPlist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
});

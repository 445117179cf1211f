import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {name as appName} from '../../app.json';
import {dependencies} from '../../package.json';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/presentation/palette';
import {
  listFontFileNames,
  readCompactXml,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MAIN_MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml';

const LIBRARY_MANIFEST_PATHS = [
  'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
  ...Object.keys(dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolveProjectPath(manifestPath))),
];

function listPermissions(manifestPath) {
  const elements = readCompactXml(manifestPath).match(/<uses-permission[^>]*>/g) ?? [];
  return elements.map(element => ({
    name: element.match(/android:name="([^"]+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

function listFontHashes(directoryPath) {
  return listFontFileNames(directoryPath)
    .map(fileName => readFileSync(resolveProjectPath(`${directoryPath}/${fileName}`)))
    .map(bytes => createHash('sha256').update(bytes).digest('hex'))
    .sort();
}

test('the release manifest only removes the network and storage permissions', () => {
  expect(listPermissions(RELEASE_MANIFEST_PATH)).toEqual([
    {name: 'android.permission.INTERNET', isRemoved: true},
    {name: 'android.permission.WRITE_EXTERNAL_STORAGE', isRemoved: true},
    {name: 'android.permission.READ_EXTERNAL_STORAGE', isRemoved: true},
  ]);
});

test.each([MAIN_MANIFEST_PATH, ...LIBRARY_MANIFEST_PATHS])(
  'the release manifest removes every permission of %s',
  manifestPath => {
    const removedNames = listPermissions(RELEASE_MANIFEST_PATH).map(({name}) => name);

    const remainingPermissions = listPermissions(manifestPath).filter(
      ({name}) => !removedNames.includes(name),
    );

    expect(remainingPermissions).toEqual([]);
  },
);

test.each([
  'android:allowBackup="false"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
])('the main manifest sets %s', attribute => {
  expect(readCompactXml(MAIN_MANIFEST_PATH)).toContain(attribute);
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes the files directory, which contains the database',
  elementName => {
    const rules = readCompactXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

    const [element] = rules.match(new RegExp(`<${elementName}>.*</${elementName}>`));

    expect(element).toContain('<exclude domain="file" path="." />');
  },
);

test.each([
  ['values', LIGHT_PALETTE.background],
  ['values-night', DARK_PALETTE.background],
])('the launch background in %s equals the theme background', (directoryName, color) => {
  expect(readCompactXml(`${MAIN_DIRECTORY}/res/${directoryName}/colors.xml`)).toContain(
    `<color name="background">${color}</color>`,
  );
});

test('the font resources are copies of assets/fonts', () => {
  expect(listFontHashes(`${MAIN_DIRECTORY}/res/font`)).toEqual(listFontHashes('assets/fonts'));
});

test('MainActivity starts the component that index.js registers', () => {
  expect(
    readProjectFile(`${MAIN_DIRECTORY}/java/app/kafkacapacityplanner/MainActivity.kt`),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

function findIntentFilter(actionName) {
  return readCompactXml(MAIN_MANIFEST_PATH)
    .match(/<intent-filter>.*?<\/intent-filter>/gs)
    .find(filter => filter.includes(`"android.intent.action.${actionName}"`));
}

test.each(['VIEW', 'SEND'])('the activity receives text through %s', actionName => {
  expect(findIntentFilter(actionName)).toContain('<data android:mimeType="text/*" />');
});

test('the activity opens only content URIs', () => {
  expect(findIntentFilter('VIEW').match(/scheme="\w+"/g)).toEqual(['scheme="content"']);
});

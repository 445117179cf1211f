// Checks the parts of a phone build that need no mobile SDK: autolinking, codegen and bytecode.

import {execFileSync} from 'node:child_process';
import {existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../package.json';

type Platform = 'android' | 'ios';
type NativeLibrary = {packageName: string; specName: string};
type AutolinkingConfig = {dependencies: Record<string, {platforms: Record<Platform, unknown>}>};

const PLATFORMS: Platform[] = ['android', 'ios'];
const MAX_BYTECODE_BYTE_COUNT = 5_500_000;
const OUTPUT_DIRECTORY = 'build/native';

const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT_PATH = require.resolve('react-native/scripts/generate-codegen-artifacts');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

/** Returns the script's stdout. Throws an error that contains it if the exit code is not 0. */
function runNodeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {encoding: 'utf8'});
}

function listNativeLibraries(): NativeLibrary[] {
  return Object.keys(dependencies)
    .filter(packageName => existsSync(`node_modules/${packageName}/android/build.gradle`))
    .map(packageName => {
      const manifest = JSON.parse(readFileSync(`node_modules/${packageName}/package.json`, 'utf8'));
      return {packageName, specName: manifest.codegenConfig.name};
    });
}

function checkAutolinking(platform: Platform, libraries: NativeLibrary[]): void {
  const config: AutolinkingConfig = JSON.parse(
    runNodeScript(REACT_NATIVE_CLI_PATH, ['config', `--platform=${platform}`]),
  );
  for (const {packageName} of libraries) {
    if (!config.dependencies[packageName]?.platforms[platform]) {
      throw new Error(`Not autolinked: packageName=${packageName}, platform=${platform}`);
    }
  }
  console.log(`${platform}: autolinking finds ${libraries.length} libraries`);
}

function checkCodegen(platform: Platform, libraries: NativeLibrary[]): void {
  const codegenDirectory = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  // `react-native codegen` lacks --forceOutputPath and would also write to node_modules.
  runNodeScript(CODEGEN_SCRIPT_PATH, [
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ]);
  // A module produces the header `<specName>.h`; a component produces the directory `<specName>`.
  const outputNames = readdirSync(codegenDirectory, {encoding: 'utf8', recursive: true}).map(
    filePath => path.parse(filePath).name,
  );
  for (const {packageName, specName} of libraries) {
    if (!outputNames.includes(specName)) {
      throw new Error(`No codegen output: packageName=${packageName}, platform=${platform}`);
    }
  }
  console.log(`${platform}: codegen generates ${libraries.length} library specs`);
}

/** Uses the Metro and hermesc options of the Gradle and Xcode release builds. */
function compileBytecode(platform: Platform): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`No hermesc executable: process.platform=${process.platform}`);
  }
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runNodeScript(REACT_NATIVE_CLI_PATH, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/assets-${platform}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const compilerFlags = ['-w', '-O', '-output-source-map', '-emit-binary'];
  execFileSync(hermescPath, [...compilerFlags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function checkBytecodeSize(platform: Platform): void {
  const {size: byteCount} = statSync(compileBytecode(platform));
  console.log(`${platform}: release bytecode is ${(byteCount / 1_000_000).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(`Bytecode exceeds ${MAX_BYTECODE_BYTE_COUNT} bytes: byteCount=${byteCount}`);
  }
}

process.chdir(path.join(__dirname, '..'));
rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

const nativeLibraries = listNativeLibraries();
for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativeLibraries);
  checkCodegen(platform, nativeLibraries);
  checkBytecodeSize(platform);
}

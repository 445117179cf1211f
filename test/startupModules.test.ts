import {buildSync} from 'esbuild';

const APP_PATH = 'src/app/App.tsx';

/** Returns the modules that `APP_PATH` reaches without a dynamic import. */
function listStartupModules() {
  const {metafile} = buildSync({
    entryPoints: [APP_PATH],
    bundle: true,
    packages: 'external',
    metafile: true,
    write: false,
  });
  const modulePaths = new Set([APP_PATH]);
  for (const modulePath of modulePaths) {
    for (const {path, kind, external} of metafile.inputs[modulePath].imports) {
      if (kind !== 'dynamic-import' && !external) {
        modulePaths.add(path);
      }
    }
  }
  return [...modulePaths];
}

test('loads the workspace list at start-up', () => {
  expect(listStartupModules()).toContain('src/features/workspaces/WorkspacesScreen.tsx');
});

test.each(['src/importers/', 'src/exporters/', 'src/features/reference/'])(
  'loads no module of %s at start-up',
  directory => {
    expect(listStartupModules().filter(path => path.startsWith(directory))).toEqual([]);
  },
);

// In-memory replacement for @dr.pogodin/react-native-fs, for the tests of src/services/native.

export const CachesDirectoryPath = '/app/Library/Caches';
export const bytesByPath = new Map();

function listPathsUnder(rootPath) {
  return [...bytesByPath.keys()].filter(path => `${path}/`.startsWith(`${rootPath}/`));
}

function getBytes(path) {
  if (!bytesByPath.has(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return bytesByPath.get(path);
}

export async function mkdir() {}

export async function exists(path) {
  return listPathsUnder(path).length > 0;
}

export async function stat(path) {
  return {size: getBytes(path).length};
}

export async function readFile(path, encoding) {
  return getBytes(path).toString(encoding);
}

export async function writeFile(path, content, encoding) {
  bytesByPath.set(path, Buffer.from(content, encoding));
}

export const unlink = jest.fn(async rootPath => {
  listPathsUnder(rootPath).forEach(path => bytesByPath.delete(path));
});

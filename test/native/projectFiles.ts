import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Returns the XML without comments and without whitespace between elements. */
export function readCompactXml(relativePath) {
  return readProjectFile(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/>\s+</g, '><');
}

export function listFontFileNames(relativePath) {
  return readdirSync(resolveProjectPath(relativePath)).filter(name => name.endsWith('.ttf'));
}

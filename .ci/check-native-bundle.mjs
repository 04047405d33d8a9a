// Usage: check-native-bundle.mjs SOURCE_MAP
// Fails if a release bundle contains a file from dev/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const [sourceMapPath] = process.argv.slice(2);
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const filePaths = sources.map((source) => path.relative('.', source));

assert(filePaths.includes('src/registerApp.tsx'), `${sourceMapPath} lacks src/registerApp.tsx`);
assert.deepEqual(
  filePaths.filter((filePath) => filePath.startsWith('dev/')),
  [],
);

// Usage: check-native-module.mjs CODEGEN_DIRECTORY
// Fails if a platform's WalletModule lacks a method of its generated specification.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [codegenDirectory] = process.argv.slice(2);
const generatedPaths = readdirSync(codegenDirectory, { recursive: true });

function findGeneratedFile(suffix) {
  const generatedPath = generatedPaths.find((candidate) => candidate.endsWith(suffix));
  assert(generatedPath, `Codegen did not generate ${suffix}`);
  return path.join(codegenDirectory, generatedPath);
}

function listMethods(filePath, pattern) {
  const source = readFileSync(filePath, 'utf8').replace(/\s+/g, ' ');
  return Array.from(source.matchAll(pattern), (match) => match[1].trim());
}

function assertImplemented(declaredMethods, implementedMethods) {
  assert(declaredMethods.length > 0, 'The generated specification declares no method');
  const missingMethods = declaredMethods.filter((method) => !implementedMethods.includes(method));
  assert.deepEqual(missingMethods, []);
}

assertImplemented(
  listMethods(findGeneratedFile('NativeWalletSpec.java'), /abstract \w+ (\w+)\(/g),
  listMethods('android/app/src/main/java/com/taplet/bridge/WalletModule.kt', /override fun (\w+)/g),
);
assertImplemented(
  listMethods(findGeneratedFile('TapletSpec/TapletSpec.h'), /(- \([^;]+);(?=.*@interface)/g),
  listMethods('ios/Taplet/WalletModule.mm', /(- \([^{]+)\{/g),
);

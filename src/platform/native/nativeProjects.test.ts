import { readdirSync, readFileSync } from 'node:fs';

import { MASTERCARD_APPLICATION } from '../../core/emv/mastercard';
import { PPSE_NAME } from '../../core/emv/selection';
import { VISA_APPLICATION } from '../../core/emv/visa';

const ENGINE_AIDS = [PPSE_NAME, VISA_APPLICATION.aid, MASTERCARD_APPLICATION.aid].sort();
const XCODE_PROJECT_PATH = 'ios/Taplet.xcodeproj/project.pbxproj';

function listMatches(path, pattern) {
  return Array.from(readFileSync(path, 'utf8').matchAll(pattern), (match) => match[1]).sort();
}

function listFiles(directory, pattern) {
  return readdirSync(directory)
    .filter((name) => pattern.test(name))
    .sort();
}

it("routes the engine's AIDs to the Android service", () => {
  const path = 'android/app/src/main/res/xml/payment_service.xml';

  expect(listMatches(path, /<aid-filter android:name="(\w+)"/g)).toEqual(ENGINE_AIDS);
});

it("lists the engine's AIDs in the iOS entitlements", () => {
  expect(listMatches('ios/Taplet/Taplet.entitlements', /<string>(\w+)</g)).toEqual(ENGINE_AIDS);
});

it('compiles every iOS source file', () => {
  const compiledFiles = listMatches(XCODE_PROJECT_PATH, /(\S+) in Sources \*\/,/g);

  expect(compiledFiles).toEqual(listFiles('ios/Taplet', /\.(swift|mm?)$/));
});

it('copies every font into the iOS app', () => {
  const copiedFonts = listMatches(XCODE_PROJECT_PATH, /(\S+\.ttf) in Resources \*\/,/g);

  expect(copiedFonts).toEqual(listFiles('assets/fonts', /\.ttf$/));
});

it('registers every font with iOS, including the icon font that its pod copies', () => {
  const expectedFonts = [
    ...listFiles('assets/fonts', /\.ttf$/),
    ...listFiles('node_modules/@react-native-vector-icons/material-design-icons/fonts', /\.ttf$/),
  ];

  expect(listMatches('ios/Taplet/Info.plist', /<string>(\S+\.ttf)</g)).toEqual(
    expectedFonts.sort(),
  );
});

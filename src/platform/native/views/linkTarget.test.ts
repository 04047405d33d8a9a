// The phone's URL parser, not Node's.
import 'react-native-url-polyfill/auto';

import { getLinkTarget } from './linkTarget';

const PAGE_URL = 'https://bank.example/faq';

it.each(['https://bank.example/faq/cards?page=2#limits', 'https://BANK.example:443/'])(
  'shows %s in the web view',
  (linkUrl) => {
    expect(getLinkTarget(PAGE_URL, linkUrl)).toBe('webView');
  },
);

it.each([
  'https://bank.example.other.example/',
  'https://bank.example@other.example/',
  'https://other.example/@bank.example',
  'https://bank.example:8443/',
  'https://www.bank.example/',
  'tel:+31201234567',
  'mailto:support@bank.example',
])('hands %s to the system', (linkUrl) => {
  expect(getLinkTarget(PAGE_URL, linkUrl)).toBe('system');
});

it.each([
  'http://bank.example/faq',
  'com.taplet://sign-in?code=1',
  'intent://other.example#Intent;end',
  'file:///faq.html',
  'not a URL',
])('does not open %s', (linkUrl) => {
  expect(getLinkTarget(PAGE_URL, linkUrl)).toBe('none');
});

import { parseDeepLink } from './parseDeepLink';

it.each([
  ['twoyes://home', { type: 'home' }],
  ['twoyes://join/K7M4QX', { type: 'join', code: 'K7M4QX' }],
  ['TWOYES://JOIN/K7M4QX', { type: 'join', code: 'K7M4QX' }],
  ['twoyes:///join/K7M4QX/', { type: 'join', code: 'K7M4QX' }],
  ['twoyes://join/', { type: 'join', code: undefined }],
  ['twoyes://requests/request-1', { type: 'request', requestId: 'request-1' }],
  ['twoyes://requests/request-1?source=mail#top', { type: 'request', requestId: 'request-1' }],
  ['twoyes://rule-changes/change-1', { type: 'ruleChange', ruleChangeId: 'change-1' }],
])('parses %s', (link, expected) => {
  expect(parseDeepLink(link)).toEqual(expected);
});

it.each([
  ['', undefined],
  ['?link=&title=', undefined],
  ['?title=%C3%89cran+%F0%9F%8E%81', { title: 'Écran 🎁', link: '' }],
  ['?title=Écran 🎁', { title: 'Écran 🎁', link: '' }],
  ['?title=50%+off', { title: '50% off', link: '' }],
  [
    '?link=https%3A%2F%2Fshop.example%2Fa%3Fb%3D1%26c%3D2&title=Chair',
    { title: 'Chair', link: 'https://shop.example/a?b=1&c=2' },
  ],
])('reads the prefill of a new request from the query %j', (query, prefill) => {
  expect(parseDeepLink(`twoyes://requests/new${query}`)).toEqual({ type: 'newRequest', prefill });
});

it.each([
  '',
  'not a link',
  'https://join/K7M4QX',
  'twoyes://',
  'twoyes://budgets/1',
  'twoyes://requests',
  'twoyes://requests/..',
  'twoyes://rule-changes/',
])('returns null for %j', link => {
  expect(parseDeepLink(link)).toBeNull();
});

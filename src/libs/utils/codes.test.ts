import { formatInviteCode, getInviteLink, parseInviteCode, parseSignInCode } from './codes';

it.each([
  ['', ''],
  ['01', '01'],
  ['012 345', '012345'],
  ['012-345', '012345'],
  [' 012345\n', '012345'],
  ['0123456', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['０１２３４５', '012345'],
  ['Valid for 10 minutes: 012345', '012345'],
])('parses the sign-in code input %j as %j', (input, expected) => {
  expect(parseSignInCode(input)).toBe(expected);
});

it.each([
  ['', ''],
  ['k7', 'K7'],
  ['k7m-4qx', 'K7M4QX'],
  [' K7M 4QX ', 'K7M4QX'],
  ['K7M4QXZ', 'K7M4QX'],
  ['ｋ７ｍ４ｑｘ', 'K7M4QX'],
  ['twoyes://join/K7M4QX', 'K7M4QX'],
  ['Join me with the code K7M 4QX, or open twoyes://join/K7M4QX', 'K7M4QX'],
])('parses the invite code input %j as %j', (input, expected) => {
  expect(parseInviteCode(input)).toBe(expected);
});

it('formats an invite code as two groups', () => {
  expect(formatInviteCode('K7M4QX')).toBe('K7M 4QX');
});

it('builds the link of an invite code', () => {
  expect(getInviteLink('K7M4QX')).toBe('twoyes://join/K7M4QX');
});

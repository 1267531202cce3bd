import { countCharacters, getInitial, normalizeDigits } from './text';

it('counts an emoji as one character', () => {
  expect(countCharacters('🎁'.repeat(80))).toBe(80);
});

it('does not count surrounding whitespace', () => {
  expect(countCharacters('  a b\n')).toBe(3);
});

it.each([
  [' sam', 'S'],
  ['🌻 Sam', '🌻'],
])('takes the initial of "%s"', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

it.each(['٠١٩', '۰۱۹', '०१९', '０１９'])('converts %s to ASCII digits', digits => {
  expect(normalizeDigits(digits)).toBe('019');
});

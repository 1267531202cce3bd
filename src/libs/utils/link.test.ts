/* eslint-disable no-script-url -- script URLs are the input under test */
import { getLinkHostname, parseLink } from './link';

it.each([
  [' https://shop.example/chair ', 'https://shop.example/chair'],
  ['Look at this https://shop.example/a?b=1', 'https://shop.example/a?b=1'],
  ['This one (https://shop.example/a).', 'https://shop.example/a'],
  ['See https://shop.example/chair_(oak)', 'https://shop.example/chair_(oak)'],
  ['shop.example/chair', 'https://shop.example/chair'],
  ['shop.example/go?to=https://b.example', 'https://shop.example/go?to=https://b.example'],
])('finds the link in "%s"', (input, expected) => {
  expect(parseLink(input)).toBe(expected);
});

it.each([
  'javascript:alert(1)',
  'not a url',
  'chair',
  'ftp://shop.example',
  'a@shop.example',
  'https://',
])('finds no link in "%s"', input => {
  expect(parseLink(input)).toBeNull();
});

it.each([
  ['https://shop.example/@user/item', 'shop.example'],
  ['https://www.shop.example/', 'shop.example'],
  ['https://bank.example@shop.example/', 'shop.example'],
])('shows %s as %s', (link, expected) => {
  expect(getLinkHostname(link)).toBe(expected);
});

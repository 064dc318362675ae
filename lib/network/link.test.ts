import { classifyLink } from './link';

it.each([
  ['cable', 'wifi', 'wifi'],
  ['other', 'cable', 'cable'],
  ['loopback', 'cable', 'cable'],
  ['loopback', 'other', 'loopback'],
  ['other', 'other', 'wifi'],
] as const)('classifies the ends %s and %s as %s', (localKind, remoteKind, expected) => {
  expect(classifyLink(localKind, remoteKind)).toBe(expected);
});

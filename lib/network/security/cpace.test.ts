import { base64 } from '@scure/base';

import { encodeUtf8 } from '@lib/util/utf8';

import { startCpace } from './cpace';

/** G_Coffee25519 from testvectors.json of draft-irtf-cfrg-cpace. */
const INPUTS = {
  password: encodeUtf8('Password'),
  channelId: base64.decode('b2MLQl9yZXNwb25kZXILQV9pbml0aWF0b3I='),
  sessionId: base64.decode('fktHkdao7wGbk2x5+38sVw=='),
  initiatorData: encodeUtf8('ADa'),
  responderData: encodeUtf8('ADb'),
};
const SESSION_KEY = 'TFRpoWsjZMS5ROvBp55R0WdK1H2ybocYFU9Z+uv6pS2DRvMKpYN3EX6yDVJ/LLxcdjgff9Ny6J34I5+H8uAu0Q==';
const initiator = startCpace('initiator', INPUTS, base64.decode('2j0jcAqeVpkliu+U3AYN/aXrth8Cpep3+tU/T/CXbQg='));
const responder = startCpace('responder', INPUTS, base64.decode('0jFrRUcYw1Ni2D1p32Mg84V47VmEZRQ14pSXYtkAuA0='));

it('computes the published shares', () => {
  expect(base64.encode(initiator.share)).toBe('1A+yZaer6u55OdkaWF/ln3BT+YLCluxBPGJMZpMI+Ho=');
  expect(base64.encode(responder.share)).toBe('CLz26Xd6nDE6PbbapRDy05hAMxnCNBvVBqkuZy634wc=');
});

it('derives the published session key in both roles', () => {
  expect(base64.encode(initiator.deriveSessionKey(responder.share))).toBe(SESSION_KEY);
  expect(base64.encode(responder.deriveSessionKey(initiator.share))).toBe(SESSION_KEY);
});

it.each([
  ['an invalid encoding', base64.decode('KzxrjE84AOeu9oZAJbTteb1ZkRfkJ8Qb1H2T1lS0pRw=')],
  ['the identity', new Uint8Array(32)],
])('refuses %s as a share', (_, share) => {
  expect(() => responder.deriveSessionKey(share)).toThrow();
});

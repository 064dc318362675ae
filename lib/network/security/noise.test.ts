import { hex } from '@scure/base';
import * as cryptoModule from 'node:crypto';

import { browserCrypto } from '@/dev/standins/browser/crypto';
import { nodeCrypto } from '@/dev/standins/node/crypto';
import vector from '@/server/api/vectors/pairing.json';
import { createCryptoPrimitives } from '@lib/platform/phone/cryptoPrimitives';

import { NoiseHandshake, type Role } from './noise';
import { getAudioSocketSettings, getControlSocketSettings } from './secureHandshake';

const KEY = hex.decode(vector.pairingKey);
const credentials = { playerId: vector.playerId, hostId: vector.hostId, pairingKey: KEY };

/** From vectors.txt of github.com/flynn/noise. */
const PUBLISHED_KEY = hex.decode('2176657279736563726574766572797365637265747665727973656372657421');
const PUBLISHED_VECTOR = {
  prologue: 'notsecret',
  playerEphemeralPrivateKey: '202122232425262728292a2b2c2d2e2f303132333435363738393a3b3c3d3e3f',
  hostEphemeralPrivateKey: '4142434445464748494a4b4c4d4e4f505152535455565758595a5b5c5d5e5f60',
  playerHandshakeMessage:
    '358072d6365880d1aeea329adf9121383851ed21a28e3b75e965d0d2cd1662546e96a20116b68fd776478e81d11779ca',
  hostHandshakeMessage:
    '64b101b1d0be5a8704bd078f9895001fc03e8e9f9522f188dd128d9846d4846666f51bc44f88917daa53fb4529499b55',
  playerPlaintext: '79656c6c6f777375626d6172696e65',
  playerCiphertext: 'b349a522c145762c7c737ac1d1425ce1fb25c7cca626177ee4ceed3cd6fb3d',
  hostPlaintext: '7375626d6172696e6579656c6c6f77',
  hostCiphertext: 'b41e24399dc3f1ad2faf82868700e4bf31bb89f6616e1d6a92802bb8ad80d6',
};

function startFixedHandshake(role: Role, privateKey: string, key: Uint8Array, prologue: string): NoiseHandshake {
  const crypto = createCryptoPrimitives(cryptoModule, { ...nodeCrypto, getRandomBytes: () => hex.decode(privateKey) });
  return new NoiseHandshake(crypto, role, key, prologue);
}

it.each([
  ['the published vector', PUBLISHED_KEY, PUBLISHED_VECTOR],
  ["the server's control socket vector", KEY, vector.controlSocket],
  ["the server's audio socket vector", KEY, vector.audioSocket],
])('reproduces %s in both roles', (_, key, expected) => {
  const player = startFixedHandshake('initiator', expected.playerEphemeralPrivateKey, key, expected.prologue);
  const host = startFixedHandshake('responder', expected.hostEphemeralPrivateKey, key, expected.prologue);

  expect(hex.encode(player.writeMessage())).toBe(expected.playerHandshakeMessage);
  host.readMessage(hex.decode(expected.playerHandshakeMessage));
  expect(hex.encode(host.writeMessage())).toBe(expected.hostHandshakeMessage);
  player.readMessage(hex.decode(expected.hostHandshakeMessage));

  expect(hex.encode(player.split().sendCipher.encrypt(hex.decode(expected.playerPlaintext)))).toBe(
    expected.playerCiphertext,
  );
  expect(hex.encode(host.split().sendCipher.encrypt(hex.decode(expected.hostPlaintext)))).toBe(expected.hostCiphertext);
});

it("builds the server's prologues", () => {
  const controlHash = hex.decode(vector.controlSocket.handshakeHash);

  expect(getControlSocketSettings(credentials).prologue).toBe(vector.controlSocket.prologue);
  expect(getAudioSocketSettings(credentials, vector.sessionId, controlHash).prologue).toBe(vector.audioSocket.prologue);
});

it.each([
  ['key', PUBLISHED_KEY, 'same'],
  ['prologue', KEY, 'different'],
])('refuses a first message that has another %s', (_, key, prologue) => {
  const message = new NoiseHandshake(nodeCrypto, 'initiator', key, prologue).writeMessage();

  expect(() => new NoiseHandshake(nodeCrypto, 'responder', KEY, 'same').readMessage(message)).toThrow();
});

it("works between the phone's primitives and the preview's", () => {
  const player = new NoiseHandshake(browserCrypto, 'initiator', KEY, '');
  const host = new NoiseHandshake(nodeCrypto, 'responder', KEY, '');
  host.readMessage(player.writeMessage());
  player.readMessage(host.writeMessage());

  const ciphertext = player.split().sendCipher.encrypt(KEY);

  expect(hex.encode(host.split().receiveCipher.decrypt(ciphertext))).toBe(vector.pairingKey);
});

import fc from 'fast-check';

import { LOOPBACK_IDENTITY } from '@/dev/testing/host/loopbackHost';
import { pollUntil } from '@/dev/testing/pollUntil';
import type { HostMessage } from '@lib/api';
import { Host } from '@lib/host/host';
import { DELAY_PLUGIN_ID, SYNTH_PLUGIN_ID } from '@lib/synth/pluginIds';
import { encodeUtf8 } from '@lib/util/utf8';

import { decodeHostMessage, decodePlayerMessage } from './controlMessages';

const UUID = '00000000-0000-4000-8000-000000000001';
const SOUND = { instanceId: 0, pluginId: SYNTH_PLUGIN_ID, presetIndex: 0, values: { cutoff: 500 } };
const MODULATION = {
  type: 'lfo',
  depth: 1,
  rateHz: 1,
  shape: 'sine',
  smoothing: 0,
  attackMs: 1,
  releaseMs: 1,
  timeMs: 1,
};
const OPEN_BODY = { pluginId: SYNTH_PLUGIN_ID, sampleRate: 48_000 };
const VALID_BODIES = {
  midi: { frame: 0, data: [0x90, 60, 100] },
  param: { changes: [{ instanceId: 0, index: 0, value: 1 }] },
  preset: { instanceId: 0, presetIndex: 1 },
  snapshot: { action: 'recall', sounds: [SOUND] },
  knobs: { knobs: [{ instanceId: 0, index: 1, slot: 0, min: 0, max: 1, modulation: MODULATION }] },
  effects: { effects: [{ instanceId: 1, pluginId: DELAY_PLUGIN_ID, bypass: false }] },
  'param-curve': { spans: [{ instanceId: 0, index: 1, startValue: 0, endValue: 1 }] },
};

/** A valid message with one of its JSON values replaced. */
const mutatedMessageArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.entries(VALID_BODIES)),
    fc.nat(22),
    fc.oneof(fc.jsonValue(), fc.integer(), fc.double()),
  )
  .map(([[type, body], replacedIndex, replacement]) => {
    let index = 0;
    return JSON.stringify({ body, type, id: 1, sessionId: UUID }, (_, value) =>
      index++ === replacedIndex ? replacement : value,
    );
  });

it('names the problem of bytes that are no message', () => {
  const bytesArbitrary = fc.oneof(fc.uint8Array(), fc.json().map(encodeUtf8));
  const property = fc.property(
    bytesArbitrary,
    fc.constantFrom(decodePlayerMessage, decodeHostMessage),
    (bytes, decode) => {
      expect(decode(bytes)).toMatchObject({ type: 'malformed', problem: expect.stringMatching(/\w/) });
    },
  );
  fc.assert(property, { seed: 1 });
});

it('makes a host send only valid replies, and no internal error, for any accepted message', async () => {
  const property = fc.asyncProperty(fc.array(mutatedMessageArbitrary), async (texts) => {
    const host = new Host({ deviceId: UUID });
    const replies: HostMessage[] = [];
    const setListener = jest.fn();
    host.acceptConnection({
      keyId: UUID,
      player: LOOPBACK_IDENTITY,
      link: 'loopback',
      send: (reply) => replies.push(reply),
      setListener,
      close: jest.fn(),
    });
    const openText = JSON.stringify({ type: 'open', id: 1, sessionId: UUID, body: OPEN_BODY });

    for (const message of [openText, ...texts, openText].map((text) => decodePlayerMessage(encodeUtf8(text)))) {
      if (message.type !== 'malformed') {
        setListener.mock.calls[0][0].onMessage(message);
      }
    }
    // The host handles a session's requests in order, so this is the last reply.
    await pollUntil(
      () => replies,
      () => replies.some(({ type, body }) => type === 'open' && body.isResumed),
    );
    host.close();

    for (const reply of replies) {
      expect(decodeHostMessage(encodeUtf8(JSON.stringify(reply)))).not.toMatchObject({ type: 'malformed' });
      expect(reply.body).not.toMatchObject({ code: 'internal' });
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

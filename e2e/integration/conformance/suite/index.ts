import { Fixture } from '../support/fixture';
import type { HostUnderTest } from '../support/hostUnderTest';
import { defineAudioTests } from './audio';
import { defineEffectTests } from './effects';
import { defineHttpTests } from './http';
import { defineKnobTests } from './knobs';
import { defineOutputTests } from './output';
import { definePairingTests } from './pairing';
import { defineParameterTests } from './parameters';
import { defineSessionTests } from './sessions';
import { defineSocketTests } from './sockets';
import { defineSoundTests } from './sounds';

/** What docs/protocol.md and the OpenAPI file require of every host, checked over TCP. */
export function defineConformanceTests(startHost: () => Promise<HostUnderTest>): void {
  const fixture = new Fixture(startHost);

  describe('HTTP', () => defineHttpTests(fixture));
  describe('sockets', () => defineSocketTests(fixture));
  describe('sessions', () => defineSessionTests(fixture));
  describe('audio', () => defineAudioTests(fixture));
  describe('parameters', () => defineParameterTests(fixture));
  describe('presets and snapshots', () => defineSoundTests(fixture));
  describe('knobs', () => defineKnobTests(fixture));
  describe('effects', () => defineEffectTests(fixture));
  describe('output', () => defineOutputTests(fixture));

  // These two come last: the first leaves pairing rate-limited, and the second ends the host.
  describe('pairing', () => definePairingTests(fixture));
  describe('shutdown', () => {
    it('closes each session with the reason shutdown', async () => {
      const session = await fixture.openSession();
      await fixture.host.shutDown();
      expect((await session.waitForMessage('close')).body).toEqual({ reason: 'shutdown' });
    });
  });
}

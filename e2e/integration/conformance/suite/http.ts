import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { zDeviceInfo, zPluginList } from '@lib/api/zod.gen';
import { MAX_REQUEST_BODY_BYTES, PROTOCOL_VERSION } from '@lib/constants/protocol';

import type { Fixture } from '../support/fixture';
import { matchError } from '../support/matchError';

export function defineHttpTests(fixture: Fixture): void {
  function sendRequest(path: string, config: AxiosRequestConfig = {}): Promise<AxiosResponse> {
    return axios(`http://127.0.0.1:${fixture.host.port}${path}`, { proxy: false, validateStatus: null, ...config });
  }

  function postPairing(bodyText: string): Promise<AxiosResponse> {
    const headers = { 'Content-Type': 'application/json' };
    return sendRequest('/v1/pairings', { method: 'POST', headers, data: Buffer.from(bodyText) });
  }

  it('describes the device', async () => {
    expect(zDeviceInfo.parse((await sendRequest('/v1/device')).data)).toMatchObject({
      id: fixture.host.deviceId,
      protocolVersion: PROTOCOL_VERSION,
      interfaceKind: 'loopback',
    });
  });

  it('lists instruments and effects', async () => {
    const { deviceId, plugins } = fixture.host;
    expect(zPluginList.parse((await sendRequest('/v1/plugins')).data).plugins).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ id: plugins.synthId, kind: 'instrument', deviceId }),
        expect.objectContaining({ id: plugins.effectId, kind: 'effect', deviceId }),
      ]),
    );
  });

  it("reports the plugin list's revision with the device", async () => {
    const { revision } = (await sendRequest('/v1/plugins')).data;
    expect((await sendRequest('/v1/device')).data.catalogRevision).toBe(revision);
  });

  it.each([
    ['Origin', 'https://example.com'],
    ['Sec-Fetch-Site', 'cross-site'],
    ['Host', 'example.com'],
  ])('refuses a request with the header %s: %s', async (name, value) => {
    const response = await sendRequest('/v1/device', { headers: { [name]: value } });
    expect([response.status, response.data]).toMatchObject([403, matchError('forbidden')]);
  });

  it.each(['/v1/unknown', '/local/v1/sessions'])('answers %s with not_found', async (path) => {
    const response = await sendRequest(path);
    expect([response.status, response.data]).toMatchObject([404, matchError('not_found')]);
  });

  it('rejects a body that is not JSON', async () => {
    const response = await postPairing('{');
    expect([response.status, response.data]).toMatchObject([400, matchError('invalid_message')]);
  });

  it('names the invalid field of a body', async () => {
    const response = await postPairing(JSON.stringify({ ...fixture.player.identity, kind: 'toaster' }));
    expect(response.data).toMatchObject(matchError('invalid_message', /kind/));
  });

  it('rejects a body above the size limit', async () => {
    const response = await postPairing(JSON.stringify(fixture.player.identity).padEnd(MAX_REQUEST_BODY_BYTES + 1));
    expect(response.data).toMatchObject(matchError('limit_exceeded', /4096|4 KiB/));
  });
}

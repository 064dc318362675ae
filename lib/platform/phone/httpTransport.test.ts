import { fetch } from 'expo/fetch';

import { HostApi } from '@lib/network/http/hostApi';

import { phoneHttpTransport } from './httpTransport';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const fetchMock = fetch as jest.Mock;
const hostApi = new HostApi(phoneHttpTransport, { address: '127.0.0.1', port: 24816 });
const PLUGIN_LIST = { revision: '1', isScanning: false, plugins: [] };

function createResponse(status: number, body: unknown) {
  return { status, headers: new Headers(), text: async () => JSON.stringify(body) };
}

it("reads a host's JSON response", async () => {
  fetchMock.mockResolvedValue(createResponse(200, PLUGIN_LIST));

  expect(await hostApi.listPlugins()).toEqual(PLUGIN_LIST);
});

it('does not follow a redirect', async () => {
  fetchMock.mockImplementation(async (_request, { redirect = 'follow' } = {}) =>
    redirect === 'follow' ? createResponse(200, PLUGIN_LIST) : createResponse(302, ''),
  );

  await expect(hostApi.listPlugins()).rejects.toMatchObject({ code: 'invalid_message' });
});

it('aborts a request at its timeout', async () => {
  fetchMock.mockImplementation(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  );

  await expect(hostApi.getDeviceInfo(10)).rejects.toMatchObject({ code: 'unreachable' });
});

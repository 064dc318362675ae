import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { createWindowClient, createWindowUrl } from '../../dev/harness/desktopWindow';
import { PHONE_WIFI_ADDRESS } from '../../dev/harness/namespaces';
import { ServerClient } from '../../desktop/server/client';
import { expect, test as windowTest } from './fixtures';

const NOBODY_USER_ID = 65534;

const test = windowTest.extend<{ otherPage: Page }>({
  /** A page from another port of this computer. It shows the cookies that its server received. */
  async otherPage({ context }, provide) {
    const server = createServer((request, response) => response.end(`cookies: ${request.headers.cookie ?? 'none'}`));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const page = await context.newPage();
    await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
    await provide(page);
    server.close().closeAllConnections();
  },
});

/** Returns a script that prints the status of a request, or its network error. */
function createRequestScript(url: string, options: RequestInit): string {
  return `fetch(...${JSON.stringify([url, options])}).then((response) => response.status, (error) => error.cause.code)
    .then((result) => process.stdout.write(String(result)))`;
}

test('another web page is refused, even with the secret', async ({ laptop, otherPage }) => {
  const client = await createWindowClient(laptop);
  const url = client.buildUrl({ url: '/desktop/v1/events', query: { windowId: crypto.randomUUID() } });

  const outcome = await otherPage.evaluate(
    ([socketUrl, secret]) =>
      new Promise((resolve) =>
        Object.assign(new WebSocket(socketUrl, ['plughop', secret]), {
          onopen: () => resolve('open'),
          onerror: () => resolve('refused'),
        }),
      ),
    [url.replace('http', 'ws'), client.secret],
  );

  expect(outcome).toBe('refused');
});

test('another web page cannot make the server quit', async ({ laptop, otherPage }) => {
  const url = new URL('/local/v1/shutdown', await createWindowUrl(laptop)).href;

  const [response] = await Promise.all([
    otherPage.waitForResponse(url),
    otherPage.evaluate(
      (action) =>
        document.body.appendChild(Object.assign(document.createElement('form'), { action, method: 'post' })).submit(),
      url,
    ),
  ]);

  expect(response.status()).toBe(403);
});

test('a server on another port receives no cookie from the window', async ({ app, otherPage }) => {
  await app.openTab('Settings');

  await otherPage.reload();

  await expect(otherPage.getByText('cookies: none')).toBeVisible();
});

test('another machine on the link is refused, even with the secret', async ({ network, laptop }) => {
  const { port: windowPort } = new URL(await createWindowUrl(laptop));
  const headers = { Authorization: `Bearer ${(await createWindowClient(laptop)).secret}` };
  async function requestFromOtherMachine(port: string | number, path: string): Promise<string> {
    const script = createRequestScript(`http://${PHONE_WIFI_ADDRESS}:${port}${path}`, { headers });
    return (await promisify(execFile)('ip', ['netns', 'exec', network.hostNamespace, process.execPath, '-e', script]))
      .stdout;
  }

  expect(await requestFromOtherMachine(laptop.port, '/v1/device')).toBe('200');
  expect(await requestFromOtherMachine(laptop.port, '/desktop/v1/records')).toBe('404');
  expect(await requestFromOtherMachine(laptop.port, '/local/v1/status')).toBe('404');
  expect(await requestFromOtherMachine(windowPort, '/desktop/v1/records')).toBe('ECONNREFUSED');
});

test("another user cannot redeem the ticket in the browser's command line, nor use it up", async ({ laptop }) => {
  const windowUrl = await createWindowUrl(laptop);
  const script = createRequestScript(new URL('/desktop/v1/secret', windowUrl).href, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ticket: windowUrl.split('#ticket=')[1] }),
  });

  const { stdout } = await promisify(execFile)(process.execPath, [
    '-e',
    `process.setuid(${NOBODY_USER_ID}); ${script}`,
  ]);

  expect(stdout).toBe('403');
  await expect(ServerClient.redeemTicket(windowUrl)).resolves.toBeInstanceOf(ServerClient);
});

test('an address works once', async ({ laptop, page }) => {
  const windowUrl = await createWindowUrl(laptop);
  await ServerClient.redeemTicket(windowUrl);

  await page.goto(windowUrl);

  await expect(page.getByText('This link has expired')).toBeVisible();
});

import { isAxiosError } from 'axios';
import { z } from 'zod';

import {
  confirmPairing,
  type DeviceIdentity,
  type DeviceInfo,
  exchangePairingShares,
  getDeviceInfo,
  listPlugins,
  type PairingOffer,
  type PairingResult,
  type PairingShare,
  type PluginList,
  startPairing,
} from '@lib/api';
import { type Client, createClient } from '@lib/api/client';
import { zErrorBody, zPluginList } from '@lib/api/zod.gen';
import type { HttpTransport } from '@lib/platform/httpTransport';
import type { SocketAddress } from '@lib/platform/tcp';
import { getErrorMessage } from '@lib/util/errors';
import { sleep } from '@lib/util/sleep';

import { formatSocketAddress } from '../addresses';
import { createUnreachableError, PeerError } from '../peerError';

/** Long enough for a phone to compute a CPace share, or for a large catalog to cross a busy link. */
const DEFAULT_TIMEOUT_MS = 10_000;
/** Audio waits behind each task, and validating this many plugin entries takes about 1 ms on Hermes. */
const ENTRIES_PER_TASK = 100;

const pluginListEnvelopeSchema = zPluginList.extend({ plugins: z.array(z.unknown()) });

/** The HTTP routes of the host at one address. Every method rejects with a PeerError. */
export class HostApi {
  private readonly options: { client: Client; throwOnError: true };

  constructor(
    transport: HttpTransport,
    private readonly target: SocketAddress,
  ) {
    const baseURL = `http://${formatSocketAddress(target)}`;
    this.options = { client: createClient({ ...transport, baseURL, timeout: DEFAULT_TIMEOUT_MS }), throwOnError: true };
  }

  getDeviceInfo(timeoutMs: number): Promise<DeviceInfo> {
    return this.readResponse(getDeviceInfo({ ...this.options, timeout: timeoutMs }));
  }

  listPlugins(): Promise<PluginList> {
    return this.readResponse(listPlugins({ ...this.options, responseValidator: validatePluginList }));
  }

  startPairing(player: DeviceIdentity): Promise<PairingOffer> {
    return this.readResponse(startPairing({ ...this.options, body: player }));
  }

  exchangeShares(pairingId: string, share: string): Promise<PairingShare> {
    return this.readResponse(exchangePairingShares({ ...this.options, path: { pairingId }, body: { share } }));
  }

  confirmPairing(pairingId: string, tag: string): Promise<PairingResult> {
    return this.readResponse(confirmPairing({ ...this.options, path: { pairingId }, body: { tag } }));
  }

  private async readResponse<Body>(response: Promise<{ data: Body }>): Promise<Body> {
    try {
      return (await response).data;
    } catch (error) {
      if (isAxiosError(error) && !error.response) {
        throw createNoResponseError(this.target, error);
      }
      throw createResponseError(this.target, isAxiosError(error) ? error.response?.data : undefined);
    }
  }
}

async function validatePluginList(body: unknown): Promise<void> {
  const { plugins } = pluginListEnvelopeSchema.parse(body);
  for (let index = 0; index < plugins.length; index += ENTRIES_PER_TASK) {
    if (index > 0) {
      await sleep(0);
    }
    zPluginList.shape.plugins.parse(plugins.slice(index, index + ENTRIES_PER_TASK));
  }
}

export function createNoResponseError(target: SocketAddress, cause: unknown): PeerError {
  return createUnreachableError(`${formatSocketAddress(target)} did not answer: ${getErrorMessage(cause)}`);
}

/** Converts the body of a response that is not the expected one. */
export function createResponseError(target: SocketAddress, body: unknown): PeerError {
  const errorBody = zErrorBody.safeParse(body);
  return errorBody.success
    ? PeerError.fromBody(errorBody.data)
    : new PeerError('invalid_message', `${formatSocketAddress(target)} did not answer as a Plughop host`);
}

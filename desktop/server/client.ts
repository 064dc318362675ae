import { type AxiosRequestConfig, isAxiosError } from 'axios';

import type { ErrorBody } from '@lib/api';
import { type Client, createClient } from '@lib/api/client';
import { PeerError } from '@lib/network/peerError';

import type { RedeemTicketData, RedeemTicketResponse } from '../api/desktop';

/** The shape of each generated `…Data` type. */
export interface RequestData {
  url: string;
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
type RequestOptions = Pick<AxiosRequestConfig, 'responseType' | 'fetchOptions'> & { headers?: Record<string, string> };

const NO_RESPONSE_ERROR = new PeerError('unreachable', 'Plughop is not running on this computer');
const BINARY_BODY_OPTIONS = { bodySerializer: null, headers: { 'Content-Type': 'application/octet-stream' } };

/** The local server's routes for its window. */
export class ServerClient {
  private readonly client: Client;

  constructor(
    origin: string,
    readonly secret: string,
  ) {
    this.client = createClient({ baseURL: origin, adapter: 'fetch', headers: { Authorization: `Bearer ${secret}` } });
  }

  /** Exchanges the ticket in an address from `plughop open-ui`. Rejects with `forbidden` if it is not valid. */
  static async redeemTicket(windowUrl: string): Promise<ServerClient> {
    const { origin, hash } = new URL(windowUrl);
    const ticket = new URLSearchParams(hash.slice(1)).get('ticket') ?? '';
    const { secret } = await new ServerClient(origin, '').sendRequest<RedeemTicketData, RedeemTicketResponse>('POST', {
      url: '/desktop/v1/secret',
      body: { ticket },
    });
    return new ServerClient(origin, secret);
  }

  /** Rejects with a PeerError: the server's code, or `unreachable`. */
  async sendRequest<Data extends RequestData, Result = void>(
    method: Method,
    data: Data,
    options: RequestOptions = {},
  ): Promise<Result> {
    const bodyOptions = data.body instanceof Blob ? BINARY_BODY_OPTIONS : {};
    const attemptRequest = (): Promise<Result> =>
      this.client.request({ method, ...data, ...bodyOptions, ...options, throwOnError: true }).then(
        (response) => response.data as Result,
        (error: unknown) => Promise.reject(convertError(error)),
      );
    // Chromium aborts even loopback requests when a cable is plugged in, so an idempotent one is repeated once.
    return attemptRequest().catch((error: PeerError) =>
      error === NO_RESPONSE_ERROR && method !== 'POST' ? attemptRequest() : Promise.reject(error),
    );
  }

  buildUrl(data: RequestData): string {
    return this.client.buildUrl({ baseURL: this.client.getConfig().baseURL, ...data });
  }
}

function convertError(error: unknown): PeerError {
  const response = isAxiosError<ErrorBody | undefined>(error) ? error.response : undefined;
  if (response === undefined) {
    return NO_RESPONSE_ERROR;
  }
  return response.data?.code === undefined
    ? new PeerError('internal', `the server answered with status ${response.status}`)
    : PeerError.fromBody(response.data);
}

import { z } from 'zod';

import type { DeviceInfo } from '@lib/api';
import { zDeviceIdentity, zPairingConfirmation, zPairingShare, zUuid } from '@lib/api/zod.gen';
import { isIpv4Address } from '@lib/network/addresses';
import { describeValidationError } from '@lib/network/control/controlMessages';
import type { LocalDevice } from '@lib/network/localDevice';
import { findInterfaceKind } from '@lib/network/localLink';
import { PeerError } from '@lib/network/peerError';
import type { SessionHost } from '@lib/network/playerConnection';
import { getErrorMessage } from '@lib/util/errors';
import { decodeUtf8 } from '@lib/util/utf8';

import type { HostPairings } from './hostPairings';
import type { HttpRequest, HttpResult } from './httpConnection';
import type { PlayerSockets } from './playerSockets';

const PAIRING_PATH_PATTERN = /^\/v1\/pairings\/([^/]+)/;
/** An IPv6 literal, a name without a dot, or an mDNS name. DNS rebinding needs a public name. */
const LOCAL_HOST_NAME_PATTERN = /^(\[.*\]|[^.]+|.+\.local\.?)$/i;
const controlQuerySchema = z.object({ keyId: zUuid });
const audioQuerySchema = controlQuerySchema.extend({ sessionId: zUuid });

export interface RouteServices {
  localDevice: LocalDevice;
  host: SessionHost;
  pairings: HostPairings;
  sockets: PlayerSockets;
  getHostInfo(remoteAddress: string): DeviceInfo;
}

function checkRequestSource({ network }: LocalDevice, { remoteAddress, headers }: HttpRequest): void {
  if (findInterfaceKind(network, remoteAddress) === undefined) {
    throw new PeerError('forbidden', `address ${remoteAddress} is not on a local link`);
  }
  const hostName = (headers.get('host') ?? '').replace(/:\d+$/, '');
  const isLocalHostName = isIpv4Address(hostName) || LOCAL_HOST_NAME_PATTERN.test(hostName);
  if (headers.has('origin') || headers.has('sec-fetch-site') || !isLocalHostName) {
    throw new PeerError('forbidden', 'requests from web pages are refused');
  }
}

function parseInput<Value>(schema: z.ZodType<Value>, readInput: () => unknown): Value {
  try {
    return schema.parse(readInput());
  } catch (error) {
    const problem = error instanceof z.ZodError ? describeValidationError(error) : getErrorMessage(error);
    throw new PeerError('invalid_message', `the request is invalid: ${problem}`);
  }
}

function parseBody<Body>(schema: z.ZodType<Body>, { body }: HttpRequest): Body {
  return parseInput(schema, () => JSON.parse(decodeUtf8(body)));
}

function parseQuery<Query>(schema: z.ZodType<Query>, { query }: HttpRequest): Query {
  return parseInput(schema, () => Object.fromEntries(new URLSearchParams(query)));
}

function parsePairingId({ path }: HttpRequest): string {
  return parseInput(zUuid, () => PAIRING_PATH_PATTERN.exec(path)?.[1]);
}

/** Serves the routes of server/api/openapi.yaml. */
export async function routeRequest(services: RouteServices, request: HttpRequest): Promise<HttpResult> {
  const { localDevice, host, pairings, sockets, getHostInfo } = services;
  checkRequestSource(localDevice, request);

  switch (`${request.method} ${request.path.replace(PAIRING_PATH_PATTERN, '/v1/pairings/{pairingId}')}`) {
    case 'GET /v1/device':
      return { json: getHostInfo(request.remoteAddress) };
    case 'GET /v1/plugins':
      return { json: host.getPluginList() };
    case 'POST /v1/pairings':
      return { json: pairings.startPairing(parseBody(zDeviceIdentity, request)) };
    case 'POST /v1/pairings/{pairingId}/exchange':
      return { json: pairings.exchangeShares(parsePairingId(request), parseBody(zPairingShare, request).share) };
    case 'POST /v1/pairings/{pairingId}/confirmation': {
      const { tag } = parseBody(zPairingConfirmation, request);
      return { json: await pairings.confirmPairing(parsePairingId(request), tag) };
    }
    case 'GET /v1/control':
      return sockets.prepareControlSocket(parseQuery(controlQuerySchema, request).keyId, request.remoteAddress);
    case 'GET /v1/audio': {
      const { keyId, sessionId } = parseQuery(audioQuerySchema, request);
      return sockets.prepareAudioSocket(keyId, sessionId);
    }
    default:
      throw new PeerError('not_found', `there is no route ${request.method} ${request.path}`);
  }
}

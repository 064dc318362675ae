/**
 * The messages between the preview page and the relay, on one WebSocket. Text messages are commands and events for a
 * channel: a socket, a listener, a browse, an announcement or the network state. Binary messages are a socket's data.
 */

import { z } from 'zod';

import type { DiscoveredService } from '@lib/platform/discovery';
import type { NetworkInterface } from '@lib/platform/networkStatus';

export const DEFAULT_RELAY_PORT = 24900;
/** The page's query parameter that names another port. */
export const RELAY_PORT_PARAMETER = 'relayPort';

const CHANNEL_ID_BYTES = 4;
const portSchema = z.int().min(0).max(65535);

const commandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('connect'), address: z.ipv4(), port: portSchema, timeoutMs: z.number() }),
  z.object({ type: z.literal('listen'), port: portSchema }),
  z.object({ type: z.literal('browse') }),
  z.object({ type: z.literal('announce'), name: z.string(), port: portSchema, txt: z.record(z.string(), z.string()) }),
  z.object({ type: z.literal('watchInterfaces') }),
  z.object({ type: z.literal('end') }),
  z.object({ type: z.literal('close') }),
]);
/** The page numbers its channels upwards from 1, and the relay numbers accepted sockets downwards from -1. */
export const commandMessageSchema = z.object({ channelId: z.int32(), command: commandSchema });

export type RelayCommand = z.infer<typeof commandSchema>;

export type RelayEvent =
  | { type: 'connected' }
  | { type: 'listening'; port: number }
  | { type: 'accepted'; socketChannelId: number; remoteAddress: string }
  | { type: 'resolved'; service: DiscoveredService }
  | { type: 'removed'; name: string }
  | { type: 'interfaces'; interfaces: NetworkInterface[] }
  | { type: 'closed'; error?: string };

export interface EventMessage {
  channelId: number;
  event: RelayEvent;
}

export function encodeDataMessage(channelId: number, data: Uint8Array): Uint8Array<ArrayBuffer> {
  const message = new Uint8Array(CHANNEL_ID_BYTES + data.length);
  new DataView(message.buffer).setInt32(0, channelId);
  message.set(data, CHANNEL_ID_BYTES);
  return message;
}

export function decodeDataMessage(message: Uint8Array): { channelId: number; data: Uint8Array } {
  const channelId = new DataView(message.buffer, message.byteOffset, message.length).getInt32(0);
  return { channelId, data: message.subarray(CHANNEL_ID_BYTES) };
}

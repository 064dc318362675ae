import { z } from 'zod';

import type { HostMessage, PlayerMessage } from '@lib/api';
import { zHostMessage, zMessageId, zPlayerMessage, zUuid } from '@lib/api/zod.gen';
import { getErrorMessage } from '@lib/util/errors';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

import type { MessageSocket } from '../messageSocket';

/** A message that failed validation, with as much of its envelope as was readable. */
export interface MalformedMessage {
  type: 'malformed';
  id: number;
  sessionId?: string;
  problem: string;
}

const playerMessageSchema = z.discriminatedUnion('type', zPlayerMessage.options);
const hostMessageSchema = z.discriminatedUnion('type', zHostMessage.options);
const envelopeSchema = z
  .object({ id: zMessageId.catch(0), sessionId: zUuid.optional().catch(undefined) })
  .catch({ id: 0 });

/** Names the first invalid field, such as `body.data.0: Too big`. */
export function describeValidationError(error: z.ZodError): string {
  const [{ path, message }] = error.issues;
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

function decodeMessage<Message>(schema: z.ZodType<Message>, bytes: Uint8Array): Message | MalformedMessage {
  let json: unknown;
  try {
    json = JSON.parse(decodeUtf8(bytes));
  } catch (error) {
    return { type: 'malformed', id: 0, problem: `the message is not JSON: ${getErrorMessage(error)}` };
  }
  const result = schema.safeParse(json);
  return result.success
    ? result.data
    : { type: 'malformed', ...envelopeSchema.parse(json), problem: describeValidationError(result.error) };
}

export function decodePlayerMessage(bytes: Uint8Array): PlayerMessage | MalformedMessage {
  return decodeMessage(playerMessageSchema, bytes);
}

export function decodeHostMessage(bytes: Uint8Array): HostMessage | MalformedMessage {
  return decodeMessage(hostMessageSchema, bytes);
}

export function sendControlMessage(socket: MessageSocket, message: PlayerMessage | HostMessage): void {
  socket.send(encodeUtf8(JSON.stringify(message)), message.type === 'ping' || message.type === 'midi');
}

/** The RFC 6455 close statuses that Plughop uses. */
export const CloseStatus = {
  normal: 1000,
  goingAway: 1001,
  protocolError: 1002,
  unsupportedData: 1003,
  /** The transport ended without a close frame. It is never sent. */
  abnormal: 1006,
  invalidPayload: 1007,
  policyViolation: 1008,
  messageTooBig: 1009,
} as const;

export interface SocketClosure {
  status: number;
  reason: string;
}

export interface MessageSocketListener {
  /** The listener owns `message`. Its byteOffset is a multiple of 4, so a Float32Array can view it. */
  onMessage(message: Uint8Array): void;
  /** Called once, whichever end closed the socket. A local `close` calls it synchronously. */
  onClose(closure: SocketClosure): void;
}

/** An ordered, reliable channel of whole binary messages. */
export interface MessageSocket {
  /**
   * The caller may reuse `message` once this returns. Does nothing after the socket closed.
   * An urgent message overtakes messages that are queued behind a fragmented one.
   */
  send(message: Uint8Array, isUrgent?: boolean): void;
  /** Replaces the listener. Events that occurred while there was none are delivered first, synchronously. */
  setListener(listener: MessageSocketListener): void;
  close(status?: number, reason?: string): void;
}

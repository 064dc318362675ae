import type { ErrorCode } from '@lib/api';
import { encodeHttpMessage, type HttpMessage, HttpMessageReader } from '@lib/network/http/httpMessage';
import { PeerError } from '@lib/network/peerError';
import { shutDownSocket } from '@lib/network/tcpShutdown';
import type { Step, Throttle } from '@lib/network/throttle/throttle';
import type { WebSocketConnection } from '@lib/network/websocket/webSocketConnection';
import { acceptWebSocket } from '@lib/network/websocket/webSocketHandshake';
import type { TcpSocket } from '@lib/platform/tcp';
import { encodeUtf8 } from '@lib/util/utf8';

import { convertToErrorBody } from '../errorReply';

/** The time from one response to the end of the next. It keeps a connection alive between 2 s pings. */
const REQUEST_TIMEOUT_MS = 10_000;
/** Bounds what a client can send while its previous request is delayed or being answered. */
const MAX_PIPELINED_BYTES = 64 * 1024;
const REQUEST_LINE_PATTERN = /^([A-Z]+) (\/[^ ?]*)(?:\?([^ ]*))? HTTP\/1\.([01])$/;
const ERROR_STATUSES: Partial<Record<ErrorCode, string>> = {
  invalid_message: '400 Bad Request',
  not_paired: '401 Unauthorized',
  forbidden: '403 Forbidden',
  wrong_code: '403 Forbidden',
  not_found: '404 Not Found',
  session_not_found: '404 Not Found',
  pairing_expired: '410 Gone',
  limit_exceeded: '413 Content Too Large',
  rate_limited: '429 Too Many Requests',
  storage_unavailable: '503 Service Unavailable',
};

export interface HttpRequest extends Omit<HttpMessage, 'startLine'> {
  method: string;
  path: string;
  query: string;
  remoteAddress: string;
  isKeepAlive: boolean;
}

export type HttpResult = { json: unknown } | { onUpgrade(webSocket: WebSocketConnection): void };

/** Throws a PeerError to refuse the request. */
type HttpHandler = (request: HttpRequest) => Promise<HttpResult>;

function parseRequest({ startLine, headers, body }: HttpMessage, remoteAddress: string): HttpRequest {
  const match = REQUEST_LINE_PATTERN.exec(startLine);
  if (!match) {
    throw new PeerError('invalid_message', 'the HTTP request line is malformed');
  }
  const [, method, path, query = '', minorVersion] = match;
  const isKeepAlive = minorVersion === '1' && headers.get('connection')?.toLowerCase() !== 'close';
  return { method, path, query, headers, body, remoteAddress, isKeepAlive };
}

/** Serves the requests of one accepted socket, one at a time, until it closes or becomes a WebSocket. */
export class HttpConnection {
  private readonly reader = new HttpMessageReader();
  private state: 'reading' | 'responding' | 'finished' = 'reading';
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly socket: TcpSocket,
    private readonly throttle: Throttle,
    private readonly handleRequest: HttpHandler,
    private readonly onFinish: () => void,
  ) {
    socket.setListener({ onData: (data) => this.handleData(data), onClose: () => this.finishServing() });
    this.restartTimer();
  }

  destroy(): void {
    this.finishServing();
    this.socket.destroy();
  }

  private handleData(data: Uint8Array): void {
    this.reader.appendData(data);
    if (this.state === 'reading') {
      this.throttle.scheduleStep(this.readRequest);
    }
    if (this.reader.getRemainingData().length > MAX_PIPELINED_BYTES) {
      this.sendError(new PeerError('limit_exceeded', `pipelined requests exceed ${MAX_PIPELINED_BYTES} bytes`));
    }
  }

  private readonly readRequest: Step = () => {
    void this.serveNextRequest();
    const isIncomplete = this.state === 'reading';
    return { cost: isIncomplete ? 0 : 1, isDone: true };
  };

  private async serveNextRequest(): Promise<void> {
    try {
      const message = this.reader.readMessage();
      if (message) {
        this.state = 'responding';
        const request = parseRequest(message, this.socket.remoteAddress);
        this.sendResult(request, await this.handleRequest(request));
      }
    } catch (error) {
      this.sendError(error);
    }
  }

  private sendError(error: unknown): void {
    const body = convertToErrorBody(error);
    this.sendJson(ERROR_STATUSES[body.code] ?? '500 Internal Server Error', body, false);
  }

  private sendResult(request: HttpRequest, result: HttpResult): void {
    if ('json' in result) {
      this.sendJson('200 OK', result.json, request.isKeepAlive);
    } else if (this.state !== 'finished') {
      const webSocket = acceptWebSocket(this.socket, request.headers, this.reader.getRemainingData());
      this.finishServing();
      result.onUpgrade(webSocket);
    }
  }

  private sendJson(status: string, json: unknown, isKeepAlive: boolean): void {
    if (this.state === 'finished') {
      return;
    }
    const body = encodeUtf8(JSON.stringify(json));
    const headers = {
      'Content-Type': 'application/json',
      'Content-Length': String(body.length),
      'Cache-Control': 'no-store',
      Connection: isKeepAlive ? 'keep-alive' : 'close',
    };
    this.socket.write(encodeHttpMessage(`HTTP/1.1 ${status}`, headers, body), () => this.resumeReading());
    if (!isKeepAlive) {
      this.finishServing();
      shutDownSocket(this.socket);
    }
  }

  private resumeReading(): void {
    if (this.state === 'responding') {
      this.state = 'reading';
      this.restartTimer();
      this.throttle.scheduleStep(this.readRequest);
    }
  }

  private restartTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.destroy(), REQUEST_TIMEOUT_MS);
  }

  private finishServing(): void {
    clearTimeout(this.timer);
    this.throttle.cancelStep(this.readRequest);
    this.state = 'finished';
    this.onFinish();
  }
}

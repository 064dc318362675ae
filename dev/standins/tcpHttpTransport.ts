import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { encodeHttpMessage } from '@lib/network/http/httpMessage';
import type { HttpTransport } from '@lib/platform/httpTransport';
import type { Tcp } from '@lib/platform/tcp';
import { joinChunks } from '@lib/util/bytes';
import { getErrorMessage } from '@lib/util/errors';
import { decodeUtf8, encodeUtf8 } from '@lib/util/utf8';

const RESPONSE_PATTERN = /^HTTP\/1\.[01] (\d{3}) ([^\r]*).*?\r\n\r\n(.*)$/s;

/** Uses HTTP/1.0, whose response is neither chunked nor followed by another. */
async function fetchResponse(tcp: Tcp, config: InternalAxiosRequestConfig): Promise<AxiosResponse<string>> {
  const { method = 'get', timeout: timeoutMs = 0, data = '' } = config;
  const url = new URL(config.url ?? '');
  const socket = await tcp.connect({ address: url.hostname, port: Number(url.port || 80) }, timeoutMs);
  const responseText = await new Promise<string>((resolve) => {
    const chunks: Uint8Array[] = [];
    const timer = setTimeout(() => socket.destroy(), timeoutMs);
    socket.setListener({
      onData: (chunk) => chunks.push(chunk),
      onClose() {
        clearTimeout(timer);
        resolve(decodeUtf8(joinChunks(chunks)));
      },
    });
    const body = encodeUtf8(data ?? '');
    const headers = { Host: url.host, 'Content-Type': 'application/json', 'Content-Length': String(body.length) };
    socket.write(encodeHttpMessage(`${method.toUpperCase()} ${url.pathname}${url.search} HTTP/1.0`, headers, body));
  });
  const match = RESPONSE_PATTERN.exec(responseText);
  if (!match) {
    throw new Error('the socket closed without an HTTP response');
  }
  return { status: Number(match[1]), statusText: match[2], data: match[3], headers: {}, config };
}

/** Sends requests through `tcp`, because a host refuses the requests that a browser makes itself. */
export function createTcpHttpTransport(tcp: Tcp): HttpTransport {
  return {
    async adapter(config) {
      const response = await fetchResponse(tcp, config).catch((error: unknown) => {
        throw new AxiosError(getErrorMessage(error), AxiosError.ERR_NETWORK, config);
      });
      if (config.validateStatus?.(response.status) === false) {
        throw new AxiosError(`status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
      }
      return response;
    },
  };
}

import type { OutputRoute } from '@lib/api';
import {
  type AudioBlock,
  AudioMessageError,
  decodeRenderRequest,
  encodeAudioBlock,
  type RenderRequest,
} from '@lib/audio/audioMessages';
import { CloseStatus, type MessageSocket } from '@lib/network/messageSocket';
import { PeerError } from '@lib/network/peerError';
import { SocketBacklog } from '@lib/network/throttle/socketBacklog';
import type { Step, Throttle } from '@lib/network/throttle/throttle';
import type { AudioOutput } from '@lib/platform/audioOutput';
import { getErrorMessage } from '@lib/util/errors';

import { LocalOutput } from './localOutput';
import type { PluginChain } from './pluginChain';
import { renderAllSlices, type SliceRenderer } from './render/renderer';
import { RealTimeAllowance, RECEIVED_BYTES_PER_MS } from './renderLimits';

/** After this long without a render request, the player may no longer be able to send its note-offs. */
const REQUEST_TIMEOUT_MS = 1000;

interface SessionAudioListener {
  /** The route is `here` again. */
  onOutputFailure(): void;
  onPluginFailure(error: unknown): void;
}

/** Clocks a session: from the render requests on its audio socket, or from this device's output for `there`. */
export class SessionAudio {
  private readonly allowance: RealTimeAllowance;
  private socket: MessageSocket | undefined;
  private backlog: SocketBacklog | undefined;
  private localOutput: LocalOutput | undefined;
  private lastRequestTime = 0;
  private requestTimer: ReturnType<typeof setTimeout> | undefined;
  /** In the route `there`, the audio that may still be pushed before the next request is due. */
  private remainingPushMs = Infinity;
  private isClosed = false;

  constructor(
    private readonly chain: PluginChain,
    private readonly audioOutput: AudioOutput | undefined,
    private readonly renderThrottle: Throttle,
    private readonly listener: SessionAudioListener,
  ) {
    this.allowance = new RealTimeAllowance(chain.renderer.sampleRate);
  }

  attachSocket(socket: MessageSocket): void {
    this.socket?.close();
    this.socket = socket;
    const backlog = new SocketBacklog(socket, this.renderThrottle);
    this.backlog = backlog;
    socket.setListener({
      onMessage: (bytes) => this.handleRequest(socket, backlog, bytes),
      // The request timer releases the notes unless another socket follows.
      onClose: () => backlog.discardMessages(),
    });
  }

  detachSocket(): void {
    this.socket?.close();
    this.socket = undefined;
  }

  releaseNotes(): void {
    this.stopRequestTimer();
    this.chain.renderer.releaseNotes();
  }

  /** `none` renders like `here`, because the player still records it. */
  async setRoute(route: OutputRoute): Promise<void> {
    if (route !== 'there') {
      this.closeLocalOutput();
      return;
    }
    this.localOutput ??= await this.openLocalOutput();
    this.stopRequestTimer();
    if (this.isClosed) {
      this.closeLocalOutput();
    }
  }

  close(): void {
    this.isClosed = true;
    this.socket?.close();
    this.stopRequestTimer();
    this.closeLocalOutput();
  }

  private handleRequest(socket: MessageSocket, backlog: SocketBacklog, bytes: Uint8Array): void {
    try {
      const request = decodeRenderRequest(bytes);
      this.extendRequestTimeout();
      if (!backlog.isEmpty || !this.allowance.admitRequest(request)) {
        backlog.addMessage(bytes.length, this.createRenderStep(socket, request, bytes.length / RECEIVED_BYTES_PER_MS));
      } else if (!this.localOutput) {
        socket.send(encodeAudioBlock(this.chain.renderRequest(request)));
      }
    } catch (error) {
      if (error instanceof AudioMessageError) {
        socket.close(CloseStatus.invalidPayload, error.message);
      } else {
        this.listener.onPluginFailure(error);
      }
    }
  }

  /** Returns a step that renders one slice of `request`. Its cost is in milliseconds. */
  private createRenderStep(socket: MessageSocket, request: RenderRequest, receiveMs: number): Step {
    let renderSlice: SliceRenderer | undefined;
    return () => {
      if (this.localOutput) {
        return { cost: receiveMs, isDone: true };
      }
      const startTime = performance.now();
      try {
        renderSlice ??= this.chain.startRequest(request);
        const block = renderSlice();
        if (!block) {
          return { cost: performance.now() - startTime, isDone: false };
        }
        this.extendRequestTimeout();
        socket.send(encodeAudioBlock(block));
      } catch (error) {
        this.listener.onPluginFailure(error);
      }
      return { cost: performance.now() - startTime + receiveMs, isDone: true };
    };
  }

  private extendRequestTimeout(): void {
    if (this.localOutput) {
      this.remainingPushMs = REQUEST_TIMEOUT_MS;
    } else {
      this.lastRequestTime = performance.now();
      this.requestTimer ??= setTimeout(() => this.checkRequestTimeout(), REQUEST_TIMEOUT_MS);
    }
  }

  /** Compares timestamps, because restarting a timer for each request would cost two native calls. */
  private checkRequestTimeout(): void {
    if (this.backlog && !this.backlog.isEmpty) {
      // The player is waiting for the host.
      this.lastRequestTime = performance.now();
    }
    const remainingMs = this.lastRequestTime + REQUEST_TIMEOUT_MS - performance.now();
    if (remainingMs > 0) {
      this.requestTimer = setTimeout(() => this.checkRequestTimeout(), Math.ceil(remainingMs));
    } else {
      this.releaseNotes();
    }
  }

  private stopRequestTimer(): void {
    clearTimeout(this.requestTimer);
    this.requestTimer = undefined;
    this.remainingPushMs = Infinity;
  }

  private async openLocalOutput(): Promise<LocalOutput> {
    if (!this.audioOutput) {
      throw new PeerError('output_unavailable', 'The host has no sound output');
    }
    try {
      return await LocalOutput.open(this.audioOutput, {
        sampleRate: this.chain.renderer.sampleRate,
        renderFrames: (frameCount) => this.pushBlock(frameCount),
        onInterrupted: () => {
          this.closeLocalOutput();
          this.listener.onOutputFailure();
        },
      });
    } catch (error) {
      throw new PeerError('output_unavailable', "The host's sound output did not open", {
        detail: getErrorMessage(error),
      });
    }
  }

  private closeLocalOutput(): void {
    this.localOutput?.close();
    this.localOutput = undefined;
  }

  private pushBlock(frameCount: number): AudioBlock | undefined {
    const { renderer } = this.chain;
    this.remainingPushMs -= (1000 * frameCount) / renderer.sampleRate;
    if (this.remainingPushMs < 0) {
      this.releaseNotes();
    }
    try {
      // The frames of queued events belong to the player's clock.
      renderer.events.expediteEvents();
      const block = renderAllSlices(renderer.startJob({ startFrame: renderer.nextFrame ?? 0, frameCount }));
      this.socket?.send(encodeAudioBlock({ ...block, isPushed: true }));
      return block;
    } catch (error) {
      this.listener.onPluginFailure(error);
      return undefined;
    }
  }
}

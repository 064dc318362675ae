import type { OutputRoute } from '@lib/api/types.gen';
import { AdaptiveBuffer } from '@lib/audio/adaptiveBuffer';
import { type AudioBlock, decodeAudioBlock, encodeRenderRequest } from '@lib/audio/audioMessages';
import { DriftCorrector } from '@lib/audio/driftCorrector';
import type { EventKind } from '@lib/audio/prefetch';
import { RenderScheduler } from '@lib/audio/renderScheduler';
import {
  applyGainRamp,
  clampSamples,
  createSilence,
  QUANTUM_FRAME_COUNT,
  type StereoSamples,
} from '@lib/audio/stereoSamples';
import { CloseStatus, type MessageSocket } from '@lib/network/messageSocket';
import type { AudioOutputStream } from '@lib/platform/audioOutput';
import { getErrorMessage } from '@lib/util/errors';

import type { BufferSize } from '../playerSession';

/** No block for this long after the buffer ran empty is a stall. Shorter gaps are ordinary on Wi-Fi. */
const STALL_SECONDS = 0.15;
/** More late audio in a row than the backlog of a stall can explain. */
const OVERLOAD_SECONDS = 4;
/** A host that plays on its own output releases held notes after 1 s of unacknowledged audio. */
const ACKNOWLEDGEMENT_SECONDS = 0.25;
const MUTE_FADE_SECONDS = 0.01;
/** -80 dBFS. */
const SILENCE_PEAK = 0.0001;

export interface AudioStreamListener {
  /** `samples` are the block's samples within -1..1. */
  onBlock(block: AudioBlock, samples: StereoSamples): void;
  /** Repeats while no block arrives. */
  onStall(): void;
  /** Blocks arrive, but none in time, so the host or the link is slower than real time. Called once per episode. */
  onOverload(): void;
  onSocketClose(): void;
  onMalformedBlock(problem: string): void;
}

/** Moves a session's audio from its audio socket to the output, whose clock drives the render requests. */
export class AudioStream {
  private readonly buffer: AdaptiveBuffer;
  private socket: MessageSocket | undefined;
  /** Exists while this end requests the audio. */
  private scheduler: RenderScheduler | undefined;
  /** Exists while the host pushes audio that is heard here. */
  private driftCorrector: DriftCorrector | undefined;
  private route: OutputRoute = 'here';
  private gain = 1;
  private isSilent = true;
  private writtenEndFrame = 0;
  private lastActivityFrame = 0;
  private consecutiveLateFrameCount = 0;
  private unacknowledgedFrameCount = Infinity;

  /** `isShared` is true for a DAW channel, which pushes its audio in every route. */
  constructor(
    private readonly output: AudioOutputStream,
    private readonly isShared: boolean,
    private readonly listener: AudioStreamListener,
  ) {
    this.buffer = new AdaptiveBuffer(output.sampleRate);
  }

  /** Replaces the previous socket. */
  attachSocket(socket: MessageSocket): void {
    this.detachSocket();
    this.socket = socket;
    this.restartTimeline();
    socket.setListener({
      onMessage: (bytes) => this.handleMessage(bytes),
      onClose: () => {
        if (this.socket === socket) {
          this.detachSocket();
          this.listener.onSocketClose();
        }
      },
    });
    this.handleClockAdvance();
  }

  /** The output fades once the buffered audio has played. */
  detachSocket(closeStatus?: number, closeReason?: string): void {
    const { socket } = this;
    this.socket = undefined;
    this.scheduler = undefined;
    socket?.close(closeStatus, closeReason);
  }

  close(): void {
    this.detachSocket();
    this.output.close();
  }

  setRoute(route: OutputRoute): void {
    const changesClock = (route === 'there') !== (this.route === 'there') && !this.isShared;
    this.route = route;
    if (changesClock && this.socket) {
      this.restartTimeline();
      this.handleClockAdvance();
    }
  }

  setBufferSize(bufferSize: BufferSize): void {
    this.buffer.setFixedFrameCount(bufferSize === 'auto' ? undefined : bufferSize);
  }

  setPing(pingMs: number): void {
    this.buffer.setPing(pingMs);
  }

  /** A request is sent when the output takes a quantum, which plays before the lead does. */
  getRoundTripMs(): number {
    return (1000 * (this.buffer.getLeadFrameCount() + QUANTUM_FRAME_COUNT)) / this.output.sampleRate;
  }

  /** Returns the frame for an event that happens now, or undefined while the host owns the clock. */
  scheduleEvent(kind: EventKind): number | undefined {
    return this.scheduler?.scheduleEvent(this.output.getCurrentFrame(), performance.now(), kind);
  }

  /** Returns whether a prefetch started. None starts in silence, where it could only delay the next note. */
  prefetchAudio(): boolean {
    const isAudible = this.route === 'here' && !this.isSilent;
    return isAudible && this.scheduler?.startPrefetch(this.output.getCurrentFrame()) === true;
  }

  handleClockAdvance(): void {
    if (!this.socket) {
      return;
    }
    const currentFrame = this.output.getCurrentFrame();
    this.sendDueRequests(currentFrame);
    this.buffer.addWakeUp(currentFrame);
    const stallFrameCount = this.buffer.getLeadFrameCount() + STALL_SECONDS * this.output.sampleRate;
    if (currentFrame - this.lastActivityFrame > stallFrameCount) {
      this.lastActivityFrame = currentFrame;
      this.listener.onStall();
    }
  }

  private restartTimeline(): void {
    const { sampleRate } = this.output;
    const currentFrame = this.output.getCurrentFrame();
    this.lastActivityFrame = currentFrame;
    this.scheduler = undefined;
    if (this.isShared) {
      this.buffer.reset(currentFrame);
      this.driftCorrector = new DriftCorrector(sampleRate, this.buffer);
    } else if (this.route === 'there') {
      this.gain = 0;
      this.unacknowledgedFrameCount = Infinity;
    } else {
      this.buffer.reset(currentFrame);
      const startFrame = Math.max(this.writtenEndFrame, currentFrame + this.buffer.getLeadFrameCount());
      this.scheduler = new RenderScheduler(sampleRate, this.buffer, startFrame);
    }
  }

  private sendDueRequests(currentFrame: number): void {
    const nowMs = performance.now();
    let request = this.scheduler?.takeRequest(currentFrame, nowMs);
    while (request) {
      this.socket?.send(encodeRenderRequest(request));
      request = this.scheduler?.takeRequest(currentFrame, nowMs);
    }
  }

  private handleMessage(bytes: Uint8Array): void {
    let block: AudioBlock;
    try {
      block = decodeAudioBlock(bytes);
    } catch (error) {
      this.detachSocket(CloseStatus.invalidPayload, getErrorMessage(error));
      this.listener.onMalformedBlock(getErrorMessage(error));
      return;
    }

    const currentFrame = this.output.getCurrentFrame();
    this.lastActivityFrame = currentFrame;
    const peak = Math.max(block.peakLeft, block.peakRight);
    // A NaN peak fails this comparison too.
    const samples = peak <= 1 ? block : clampSamples(block);
    this.isSilent = peak < SILENCE_PEAK;
    this.scheduleBlock(block, samples, currentFrame);
    this.sendDueRequests(currentFrame);
    if (this.route === 'there' && block.isPushed && !this.isShared) {
      this.acknowledgeBlock(block);
    }
    this.listener.onBlock(block, samples);
  }

  private acknowledgeBlock({ startFrame, left }: AudioBlock): void {
    this.unacknowledgedFrameCount += left.length;
    if (this.unacknowledgedFrameCount >= ACKNOWLEDGEMENT_SECONDS * this.output.sampleRate) {
      this.unacknowledgedFrameCount = 0;
      this.socket?.send(encodeRenderRequest({ startFrame, frameCount: 1 }));
    }
  }

  private scheduleBlock(block: AudioBlock, samples: StereoSamples, currentFrame: number): void {
    if (this.driftCorrector) {
      const scheduled = this.driftCorrector.scheduleBlock(currentFrame, block.startFrame, samples, this.isSilent);
      this.writeSamples(scheduled.startFrame, scheduled.samples);
      return;
    }
    const request = block.isPushed ? undefined : this.scheduler?.settleRequest(block.startFrame, currentFrame);
    if (request) {
      this.writeSamples(block.startFrame, samples);
      if (!request.isPrefetch) {
        this.buffer.addMeasurement(currentFrame, request.neededFrameCount, samples.left.length, this.isSilent);
      }
      this.detectOverload(block.startFrame < currentFrame, samples.left.length);
    }
  }

  private detectOverload(isLate: boolean, frameCount: number): void {
    const overloadFrameCount = OVERLOAD_SECONDS * this.output.sampleRate;
    const wasOverloaded = this.consecutiveLateFrameCount > overloadFrameCount;
    this.consecutiveLateFrameCount = isLate ? this.consecutiveLateFrameCount + frameCount : 0;
    if (!wasOverloaded && this.consecutiveLateFrameCount > overloadFrameCount) {
      this.listener.onOverload();
    }
  }

  private writeSamples(startFrame: number, samples: StereoSamples): void {
    this.output.writeSamples(startFrame, this.applyRouteGain(samples));
    this.writtenEndFrame = startFrame + samples.left.length;
  }

  private applyRouteGain(samples: StereoSamples): StereoSamples {
    const startGain = this.gain;
    const targetGain = this.route === 'here' ? 1 : 0;
    if (startGain === targetGain) {
      return targetGain === 1 ? samples : createSilence(samples.left.length);
    }
    const gainStep = Math.sign(targetGain - startGain) / (MUTE_FADE_SECONDS * this.output.sampleRate);
    this.gain = Math.max(0, Math.min(1, startGain + gainStep * samples.left.length));
    return applyGainRamp(samples, startGain, gainStep);
  }
}

/** The binary messages of the audio socket, as docs/protocol.md lays them out. */
import { MAX_EVENT_COUNT, MAX_FRAME_COUNT } from '@lib/constants/protocol';

import type { StereoSamples } from './stereoSamples';

export interface Transport {
  beatsPerMinute: number;
  positionQuarterNotes: number;
  barStartQuarterNotes: number;
  timeSignatureNumerator: number;
  timeSignatureDenominator: number;
  isPlaying: boolean;
}

export type RenderEvent =
  | { type: 'midi'; frameOffset: number; data: number[] }
  | { type: 'parameter'; frameOffset: number; instanceId: number; index: number; value: number };

export interface RenderRequest {
  startFrame: number;
  frameCount: number;
  isOffline?: boolean;
  transport?: Transport;
  events?: RenderEvent[];
  input?: StereoSamples;
}

export interface AudioBlock extends StereoSamples {
  /** The block follows another clock instead of answering a render request. */
  isPushed: boolean;
  startFrame: number;
  peakLeft: number;
  peakRight: number;
  /** The modulated parameter value by knob slot; undefined for a slot without modulation. */
  modulatedValues: readonly (number | undefined)[];
}

/** The receiver closes the socket with status 1007 and this error's message. */
export class AudioMessageError extends Error {}

const KIND = { request: 1, answer: 2, pushed: 3 } as const;
const FLAG = { transport: 1, input: 2, offline: 4 } as const;
const EVENT_KIND = { midi: 1, parameter: 2 } as const;
const REQUEST_HEADER_BYTES = 16;
const BLOCK_HEADER_BYTES = 24;
const TRANSPORT_BYTES = 32;
const EVENT_BYTES = 16;
const FLOAT_BYTES = 4;
const FRAME_BYTES = 2 * FLOAT_BYTES;
const UINT32_RANGE = 2 ** 32;

export function encodeRenderRequest(request: RenderRequest): Uint8Array {
  const { startFrame, frameCount, isOffline, transport, events = [], input } = request;
  const eventsOffset = REQUEST_HEADER_BYTES + (transport ? TRANSPORT_BYTES : 0);
  const inputOffset = eventsOffset + events.length * EVENT_BYTES;
  const bytes = new Uint8Array(inputOffset + (input ? frameCount * FRAME_BYTES : 0));
  const view = new DataView(bytes.buffer);
  bytes[0] = KIND.request;
  bytes[1] = (transport ? FLAG.transport : 0) | (input ? FLAG.input : 0) | (isOffline ? FLAG.offline : 0);
  writeFrameRange(view, startFrame, frameCount);
  view.setUint32(4, events.length, true);
  if (transport) {
    writeTransport(view, REQUEST_HEADER_BYTES, transport);
  }
  events.forEach((event, index) => writeEvent(view, eventsOffset + index * EVENT_BYTES, event));
  if (input) {
    writeSamples(bytes, inputOffset, input);
  }
  return bytes;
}

/** Throws AudioMessageError. The result's `input` may share memory with `bytes`. */
export function decodeRenderRequest(bytes: Uint8Array): RenderRequest {
  const view = createHeaderView(bytes, REQUEST_HEADER_BYTES);
  checkRange('kind', bytes[0], KIND.request, KIND.request);
  const flags = checkRange('flags', bytes[1], 0, FLAG.transport | FLAG.input | FLAG.offline);
  const frameCount = readFrameCount(view);
  const eventCount = checkRange('eventCount', view.getUint32(4, true), 0, MAX_EVENT_COUNT);
  const eventsOffset = REQUEST_HEADER_BYTES + (flags & FLAG.transport ? TRANSPORT_BYTES : 0);
  const inputOffset = eventsOffset + eventCount * EVENT_BYTES;
  checkLength(bytes, inputOffset + (flags & FLAG.input ? frameCount * FRAME_BYTES : 0));
  return {
    startFrame: readStartFrame(view),
    frameCount,
    isOffline: (flags & FLAG.offline) !== 0,
    transport: flags & FLAG.transport ? readTransport(view, REQUEST_HEADER_BYTES) : undefined,
    events: Array.from({ length: eventCount }, (_, index) =>
      readEvent(view, eventsOffset + index * EVENT_BYTES, frameCount),
    ),
    input: flags & FLAG.input ? readSamples(bytes, inputOffset, frameCount) : undefined,
  };
}

export function encodeAudioBlock(block: AudioBlock): Uint8Array {
  const values = block.modulatedValues.filter((value) => value !== undefined);
  const samplesOffset = BLOCK_HEADER_BYTES + values.length * FLOAT_BYTES;
  const bytes = new Uint8Array(samplesOffset + block.left.length * FRAME_BYTES);
  const view = new DataView(bytes.buffer);
  bytes[0] = block.isPushed ? KIND.pushed : KIND.answer;
  block.modulatedValues.forEach((value, slot) => {
    bytes[1] |= value === undefined ? 0 : 1 << slot;
  });
  writeFrameRange(view, block.startFrame, block.left.length);
  view.setFloat32(16, block.peakLeft, true);
  view.setFloat32(20, block.peakRight, true);
  values.forEach((value, index) => view.setFloat32(BLOCK_HEADER_BYTES + index * FLOAT_BYTES, value, true));
  writeSamples(bytes, samplesOffset, block);
  return bytes;
}

/** Throws AudioMessageError. The result's samples may share memory with `bytes`. */
export function decodeAudioBlock(bytes: Uint8Array): AudioBlock {
  const view = createHeaderView(bytes, BLOCK_HEADER_BYTES);
  const kind = checkRange('kind', bytes[0], KIND.answer, KIND.pushed);
  const frameCount = readFrameCount(view);
  const modulatorMask = bytes[1];
  let samplesOffset = BLOCK_HEADER_BYTES;
  for (let bits = modulatorMask; bits !== 0; bits >>= 1) {
    samplesOffset += (bits & 1) * FLOAT_BYTES;
  }
  checkLength(bytes, samplesOffset + frameCount * FRAME_BYTES);
  const { left, right } = readSamples(bytes, samplesOffset, frameCount);
  return {
    isPushed: kind === KIND.pushed,
    startFrame: readStartFrame(view),
    peakLeft: view.getFloat32(16, true),
    peakRight: view.getFloat32(20, true),
    modulatedValues: readModulatedValues(view, modulatorMask),
    left,
    right,
  };
}

function readModulatedValues(view: DataView, modulatorMask: number): (number | undefined)[] {
  const values: (number | undefined)[] = [];
  for (let slot = 0, offset = BLOCK_HEADER_BYTES; modulatorMask >> slot !== 0; slot++) {
    if (modulatorMask & (1 << slot)) {
      values[slot] = view.getFloat32(offset, true);
      offset += FLOAT_BYTES;
    }
  }
  return values;
}

function checkRange(name: string, value: number, min: number, max: number): number {
  if (!(value >= min && value <= max)) {
    throw new AudioMessageError(`${name} ${value} is out of range ${min}..${max}`);
  }
  return value;
}

function checkLength(bytes: Uint8Array, expectedByteCount: number): void {
  if (bytes.length !== expectedByteCount) {
    throw new AudioMessageError(`audio message has ${bytes.length} bytes, expected ${expectedByteCount}`);
  }
}

function createHeaderView(bytes: Uint8Array, headerByteCount: number): DataView {
  if (bytes.length < headerByteCount) {
    throw new AudioMessageError(`audio message has ${bytes.length} bytes, expected at least ${headerByteCount}`);
  }
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readFiniteNumber(view: DataView, offset: number, name: string): number {
  const value = view.getFloat64(offset, true);
  if (!Number.isFinite(value)) {
    throw new AudioMessageError(`${name} ${value} is not finite`);
  }
  return value;
}

function readFrameCount(view: DataView): number {
  return checkRange('frameCount', view.getUint16(2, true), 1, MAX_FRAME_COUNT);
}

function readStartFrame(view: DataView): number {
  const startFrame = view.getUint32(8, true) + view.getUint32(12, true) * UINT32_RANGE;
  return checkRange('startFrame', startFrame, 0, Number.MAX_SAFE_INTEGER);
}

function writeFrameRange(view: DataView, startFrame: number, frameCount: number): void {
  view.setUint16(2, frameCount, true);
  view.setUint32(8, startFrame % UINT32_RANGE, true);
  view.setUint32(12, Math.floor(startFrame / UINT32_RANGE), true);
}

function readTransport(view: DataView, offset: number): Transport {
  return {
    beatsPerMinute: readFiniteNumber(view, offset, 'beatsPerMinute'),
    positionQuarterNotes: readFiniteNumber(view, offset + 8, 'positionQuarterNotes'),
    barStartQuarterNotes: readFiniteNumber(view, offset + 16, 'barStartQuarterNotes'),
    timeSignatureNumerator: view.getUint16(offset + 24, true),
    timeSignatureDenominator: view.getUint16(offset + 26, true),
    isPlaying: view.getUint8(offset + 28) !== 0,
  };
}

function writeTransport(view: DataView, offset: number, transport: Transport): void {
  view.setFloat64(offset, transport.beatsPerMinute, true);
  view.setFloat64(offset + 8, transport.positionQuarterNotes, true);
  view.setFloat64(offset + 16, transport.barStartQuarterNotes, true);
  view.setUint16(offset + 24, transport.timeSignatureNumerator, true);
  view.setUint16(offset + 26, transport.timeSignatureDenominator, true);
  view.setUint8(offset + 28, transport.isPlaying ? 1 : 0);
}

function readEvent(view: DataView, offset: number, frameCount: number): RenderEvent {
  const frameOffset = checkRange('event frameOffset', view.getUint16(offset, true), 0, frameCount - 1);
  const kind = checkRange('event kind', view.getUint8(offset + 2), EVENT_KIND.midi, EVENT_KIND.parameter);
  if (kind === EVENT_KIND.midi) {
    const length = checkRange('MIDI event length', view.getUint8(offset + 3), 1, 3);
    return { type: 'midi', frameOffset, data: Array.from({ length }, (_, index) => view.getUint8(offset + 4 + index)) };
  }
  return {
    type: 'parameter',
    frameOffset,
    instanceId: view.getUint16(offset + 4, true),
    index: view.getUint16(offset + 6, true),
    value: readFiniteNumber(view, offset + 8, 'parameter event value'),
  };
}

function writeEvent(view: DataView, offset: number, event: RenderEvent): void {
  view.setUint16(offset, event.frameOffset, true);
  view.setUint8(offset + 2, EVENT_KIND[event.type]);
  if (event.type === 'midi') {
    view.setUint8(offset + 3, event.data.length);
    event.data.forEach((byte, index) => view.setUint8(offset + 4 + index, byte));
  } else {
    view.setUint16(offset + 4, event.instanceId, true);
    view.setUint16(offset + 6, event.index, true);
    view.setFloat64(offset + 8, event.value, true);
  }
}

// Typed arrays use the processor's byte order, which is little-endian on every supported device.
function readSamples(bytes: Uint8Array, offset: number, frameCount: number): StereoSamples {
  const alignedBytes = bytes.byteOffset % FLOAT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const leftOffset = alignedBytes.byteOffset + offset;
  return {
    left: new Float32Array(alignedBytes.buffer, leftOffset, frameCount),
    right: new Float32Array(alignedBytes.buffer, leftOffset + frameCount * FLOAT_BYTES, frameCount),
  };
}

function writeSamples(bytes: Uint8Array, offset: number, { left, right }: StereoSamples): void {
  const target = new Float32Array(bytes.buffer, offset);
  target.set(left);
  target.set(right, left.length);
}

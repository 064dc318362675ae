/** The part of react-native-audio-api that the phone adapter uses, with the behavior of its C++ source. */
import { createNanoEvents } from 'nanoevents';

import { QUANTUM_FRAME_COUNT } from '@lib/audio/stereoSamples';

export const DRIVER_START_MS = 30;

class FakeBuffer {
  private readonly channels: Float32Array[];

  constructor(channelCount: number, frameCount: number) {
    if (frameCount <= 0) {
      throw new RangeError(`frameCount ${frameCount} is not positive`);
    }
    this.channels = Array.from({ length: channelCount }, () => new Float32Array(frameCount));
  }

  getChannelData(channel: number): Float32Array {
    return this.channels[channel];
  }
}

class FakeNode {
  readonly gain = { setTargetAtTime: jest.fn() };
  readonly connect = jest.fn();
  readonly disconnect = jest.fn();
  onLoopEnded?: () => void;
  isPlaying = false;

  constructor(private readonly onStart?: () => void) {}

  start(): void {
    this.isPlaying = true;
    this.onStart?.();
  }

  stop(): void {
    this.isPlaying = false;
  }
}

class FakeQueueNode extends FakeNode {
  private buffers: { id: string; samples: number[] }[] = [];
  private nextBufferId = 0;

  override start(_when = 0, offset = -1): void {
    if (offset < 0) {
      throw new RangeError(`offset ${offset} is negative`);
    }
    super.start();
  }

  enqueueBuffer(buffer: FakeBuffer): string {
    const id = String(this.nextBufferId++);
    this.buffers.push({ id, samples: [...buffer.getChannelData(0)] });
    return id;
  }

  dequeueBuffer(bufferId: string): void {
    this.buffers = this.buffers.filter(({ id }) => id !== bufferId);
  }

  clearBuffers(): void {
    this.buffers = [];
  }

  takeSample(): number {
    return this.buffers.find(({ samples }) => this.isPlaying && samples.length > 0)?.samples.shift() ?? 0;
  }
}

export class AudioContext {
  static latest: AudioContext;
  readonly sampleRate: number;
  readonly destination = new FakeNode();
  readonly gainNodes: FakeNode[] = [];
  currentTime = 0;
  private driverState: 'new' | 'starting' | 'running' | 'suspended' | 'muted' | 'closed' = 'new';
  private readonly queueNodes: FakeQueueNode[] = [];
  private readonly loopNodes: FakeNode[] = [];

  constructor({ sampleRate }: { sampleRate: number }) {
    this.sampleRate = sampleRate;
    AudioContext.latest = this;
  }

  readonly createBuffer = (channelCount: number, frameCount: number): FakeBuffer =>
    new FakeBuffer(channelCount, frameCount);
  readonly createGain = (): FakeNode => appendNode(this.gainNodes, new FakeNode());
  readonly createBufferSource = (): FakeNode => appendNode(this.loopNodes, new FakeNode(this.handleNodeStart));
  readonly createBufferQueueSource = (): FakeQueueNode =>
    appendNode(this.queueNodes, new FakeQueueNode(this.handleNodeStart));

  get state(): string {
    return this.driverState === 'running' || this.driverState === 'closed' ? this.driverState : 'suspended';
  }

  /** Android refuses to start a stream twice, after which the library stays silent. */
  async resume(): Promise<void> {
    if (this.driverState === 'new' || this.driverState === 'suspended') {
      this.startDriver();
    } else if (this.driverState !== 'running') {
      this.driverState = 'muted';
      throw new Error('Failed to resume audio context.');
    }
  }

  async suspend(): Promise<void> {
    if (this.driverState === 'running') {
      this.driverState = 'suspended';
    }
  }

  async close(): Promise<void> {
    this.driverState = 'closed';
  }

  /** Returns the left channel of the next quanta. */
  renderQuanta(quantumCount: number): number[] {
    const samples: number[] = [];
    for (let count = 0; count < quantumCount; count++) {
      for (let index = 0; index < QUANTUM_FRAME_COUNT; index++) {
        samples.push(this.queueNodes.reduce((sum, node) => sum + node.takeSample(), 0));
      }
      this.currentTime += QUANTUM_FRAME_COUNT / this.sampleRate;
      this.loopNodes.forEach((node) => node.isPlaying && node.onLoopEnded?.());
    }
    return samples;
  }

  private readonly handleNodeStart = (): void => {
    if (this.driverState === 'new') {
      this.startDriver();
    }
  };

  private startDriver(): void {
    this.driverState = 'starting';
    setTimeout(() => {
      if (this.driverState === 'starting') {
        this.driverState = 'running';
      }
    }, DRIVER_START_MS);
  }
}

function appendNode<Node>(nodes: Node[], node: Node): Node {
  nodes.push(node);
  return node;
}

export const systemEvents = createNanoEvents();

export const AudioManager = {
  getDevicePreferredSampleRate: jest.fn(() => 48_000),
  getDevicesInfo: jest.fn(),
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(async (_isActive: boolean) => undefined),
  observeAudioInterruptions: jest.fn(),
  addSystemEventListener: (name: string, listener: () => void) => ({ remove: systemEvents.on(name, listener) }),
};

export const PlaybackNotificationManager = {
  show: jest.fn(async () => undefined),
  hide: jest.fn(async () => undefined),
};

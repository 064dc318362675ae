import type { BuildName } from '../../dev/daw/builds';
import { Studio, type StudioOptions } from '../../dev/daw/studio';
import { TestHost } from '../../dev/daw/testHost';

/** The size of StateHeader in daw/src/protocol.h. */
const STATE_HEADER_BYTES = 1048;
/** A real-time render of this length outlasts its test, which stops it. */
export const ENDLESS_FRAME_COUNT = 48_000 * 600;

interface DawFixture {
  studio: Studio;
  daw: TestHost;
}

/** Gives the enclosing `describe` two paired servers. */
export function setUpStudio(options: StudioOptions = {}): Pick<DawFixture, 'studio'> {
  const fixture = {} as DawFixture;
  const cleanups: (() => unknown)[] = [];
  beforeAll(async () => {
    fixture.studio = await Studio.start(options, (cleanup) => cleanups.push(cleanup));
  });
  beforeEach(() => fixture.studio.waitForInstances(0));
  afterAll(() => Promise.all(cleanups.map((cleanup) => cleanup())));
  return fixture;
}

/** Also gives each test its own test host. A sanitizer's report fails the test. */
export function setUpTestHost(buildName: BuildName, options?: StudioOptions): DawFixture {
  const fixture = setUpStudio(options) as DawFixture;
  beforeEach(() => {
    fixture.daw = new TestHost(buildName, fixture.studio.laptop);
  });
  afterEach(() => fixture.daw.close());
  return fixture;
}

/** Returns samples that are all different and not 0, so that any delay or gap shows. */
export function createRamp(frameCount: number): Float32Array {
  return Float32Array.from({ length: frameCount }, (_, index) => (index + 1) / 2 ** 17);
}

/** Returns the index of the first sample that differs, or -1. Jest's own comparison would print every sample. */
export function findDifference(samples: Float32Array, expected: Float32Array): number {
  return expected.findIndex((sample, index) => sample !== samples[index]);
}

interface SavedDocument {
  version: number;
  pluginState: { stateBlob: string | null; paramMap: number[] } & Record<string, unknown>;
}

export function readDocument(state: Buffer): SavedDocument {
  return JSON.parse(state.subarray(STATE_HEADER_BYTES).toString()) as SavedDocument;
}

export function editDocument(state: Buffer, edit: (document: SavedDocument) => void): Buffer {
  const DOCUMENT_BYTE_COUNT_OFFSET = 20;
  const document = readDocument(state);
  edit(document);
  const edited = Buffer.concat([state.subarray(0, STATE_HEADER_BYTES), Buffer.from(JSON.stringify(document))]);
  edited.writeUInt32LE(edited.length - STATE_HEADER_BYTES, DOCUMENT_BYTE_COUNT_OFFSET);
  return edited;
}

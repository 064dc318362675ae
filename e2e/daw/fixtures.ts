import type { BuildName } from '../../dev/daw/builds';
import { Studio, type StudioOptions } from '../../dev/daw/studio';
import { TestHost } from '../../dev/daw/testHost';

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

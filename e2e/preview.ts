import { START_TIMEOUT_MS, startHarness } from './harness';
import { User } from './user';

const TEST_TIMEOUT_MS = 240_000;

/** Gives each test its own site and browser, and fails it on a console message or outside request. */
export function previewForEachTest() {
  let harness;
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeEach(async () => {
    harness = await startHarness();
  }, START_TIMEOUT_MS);

  afterEach(async () => {
    const { problems, outsideRequests } = harness;
    await harness.close();
    expect({ problems, outsideRequests }).toEqual({ problems: [], outsideRequests: [] });
  });

  return {
    get site() {
      return harness.site;
    },
    open: async (options?) => new User(await harness.openPage(options)),
  };
}

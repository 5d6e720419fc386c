import { FRONT_ENTRANCE } from '@dev/simulator/defaultControllers';
import { startHeadlessApp, type HeadlessApp } from '@dev/testbed/headlessApp';
import { startTestbed, type Testbed } from '@dev/testbed/testbed';

/** Gives each test of the calling file a new site network and a new app. */
export function setUpTestbed() {
  const context = {} as { testbed: Testbed; app: HeadlessApp };

  beforeEach(async () => {
    context.testbed = await startTestbed();
    context.app = startHeadlessApp();
  });

  afterEach(() => {
    context.app.stop();
    context.testbed.stop();
  });

  /** Boots the controller at 10.20.4.50 and logs in. */
  async function connectController(options = {}) {
    const host = await context.testbed.addController({ ...FRONT_ENTRANCE, ...options });
    context.app.discovery.addKnownAddresses([FRONT_ENTRANCE.ip]);
    return { host, session: await context.app.openSession(FRONT_ENTRANCE.mac) };
  }

  async function prepareRun(draft, options = {}) {
    const { host, session } = await connectController(options);
    return { host, run: context.app.createRun(session, draft) };
  }

  return { context, connectController, prepareRun };
}

import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { fileURLToPath } from 'node:url';
import { startServer } from '../../server/testing/twisty.js';
import { launchChromium } from './chromium.js';

export { skipWithoutChromium } from './chromium.js';

const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };
export const ANDORRA_LA_VELLA = { lat: 42.5063, lng: 1.5218 };

const PATIENCE_MS = Number(process.env.TWISTY_TEST_PATIENCE_MS ?? 90_000);
const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));

/**
 * A fresh browser profile on the app. With no `at`, location is denied. `faults` collects page
 * errors, and requests to any host but the server and `otherHosts`.
 */
export async function openProfile(browser, server, options = {}) {
  const { at, viewport = PHONE, address = '/', textScale, otherHosts = [], ...rest } = options;
  const context = await browser.newContext({
    viewport,
    locale: 'en-IE',
    permissions: at ? ['geolocation'] : [],
    geolocation: at && { latitude: at.lat, longitude: at.lng, accuracy: 5 },
    ...rest,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();
  if (textScale) {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }

  const faults = [];
  const allowed = [server.url, ...otherHosts].map((url) => new URL(url).origin);
  page.on('pageerror', (error) => faults.push(error.stack || `${error.name}: ${error.message}`));
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol !== 'data:' && !allowed.includes(origin)) faults.push(`Contacted ${origin}`);
  });
  await page.goto(new URL(address, server.url).href);

  const visible = (locator) => locator.filter({ visible: true });
  const byRole = (role) => (name) => visible(page.getByRole(role, { name, exact: true }));
  return {
    page,
    context,
    server,
    faults,
    button: byRole('button'),
    radio: byRole('radio'),
    toggle: byRole('switch'),
    tab: (name) => visible(page.getByRole('tab', { name })),
    text: (text) => visible(page.getByText(text, { exact: true })),
    part: (testId) => visible(page.getByTestId(testId)),
    /** Reloads. A dialog that has just closed rewinds the history, which can abort the first try. */
    restart: () => eventually(() => page.reload()),
    /** The value of one of the app's stored records. */
    stored: (name) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.value, `twisty/${name}`),
    screenshot: (name) => page.screenshot({ path: `${SCREENSHOTS}${name}.png` }),
  };
}

/**
 * Starts a real server and a browser for the suite that calls it. Returns `openApp(t, options)`,
 * which opens a profile for one test and fails that test on any of the profile's faults.
 */
export function useApp(serverOptions) {
  let server;
  let browser;
  before(async () => {
    const options = typeof serverOptions === 'function' ? await serverOptions() : serverOptions;
    [server, browser] = await Promise.all([startServer(options), launchChromium()]);
  });
  after(() => Promise.all([browser?.close(), server?.stop()]));

  return async function openApp(t, options) {
    const app = await openProfile(browser, server, options);
    t.after(async () => {
      await app.context.close();
      assert.deepEqual(app.faults, []);
    });
    return app;
  };
}

/** Repeats a check until it passes, for what the page reaches in its own time. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';
import { chromium } from 'playwright-core';
import type { Browser, BrowserContext, Page, ViewportSize } from 'playwright-core';
import { BUILD_FOLDER, buildPreview, PROJECT } from '../tools/preview/build';
import { routeSockets } from '../tools/preview/routing';
import { servePreview } from '../tools/preview/server';
import { Site } from '../tools/preview/site';
import { openNodeSocket } from '../tools/sockets/node-socket';

/** Long enough for a cold build; give it to the hook that calls `startHarness`. */
export const START_TIMEOUT_MS = 300_000;
export const NEEDS_CHROMIUM = 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.';

const PHONE: ViewportSize = { width: 390, height: 844 };
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_FLAGS = [
  '--disable-background-networking',
  // A request for any other host is recorded, but never leaves the machine.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
];
/** The browser's SQLite says this as it tidies up after a page that was left in mid-write. */
const LEFT_IN_MID_WRITE = 'Disassociating file with bad digest.';

export interface PageOptions {
  path?: string;
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  /** The room that a notch and a home bar take. */
  insets?: { top: number; bottom: number };
  /** Another page's `context()`, to share its stored data. By default the storage is empty. */
  context?: BrowserContext;
}

export interface Harness {
  url: string;
  /** `site.network` takes more devices. It records connects, and its devices their requests. */
  site: Site;
  /** Console errors and warnings, and uncaught errors, from every page. */
  problems: string[];
  /** The address of every request and WebSocket that was not for the preview's own origin. */
  outsideRequests: string[];
  openPage(options?: PageOptions): Promise<Page>;
  close(): Promise<void>;
}

/** Jest loads this module afresh for each test file, so the build itself names its process. */
function buildOnce(folder: string): void {
  const stampFile = join(folder, '.built-by');
  const stamp = `${process.pid} ${performance.timeOrigin}`;
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  buildPreview(folder);
  writeFileSync(stampFile, stamp);
}

export function findChromium(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH || candidates.find(existsSync);
}

/**
 * Builds the app, serves it with a fresh site on a free port, and launches Chromium.
 * `PREVIEW_DIR` sets the build's folder, and `PREVIEW_SKIP_BUILD=1` uses what is there.
 * With `simulatesEveryHost`, `site.network` also answers for addresses outside its own /24.
 */
export async function startHarness({ simulatesEveryHost = false } = {}): Promise<Harness> {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(NEEDS_CHROMIUM);
  const folder = resolve(PROJECT, process.env.PREVIEW_DIR || BUILD_FOLDER);
  if (process.env.PREVIEW_SKIP_BUILD !== '1') buildOnce(folder);
  if (!existsSync(join(folder, 'index.html'))) throw new Error(`${folder} holds no web build.`);

  const site = new Site({ keepsHistory: true });
  const openSocket = simulatesEveryHost
    ? site.network.openSocket
    : routeSockets({ site: site.network.openSocket, tcp: openNodeSocket });
  const server = await servePreview({ folder, port: 0, openSocket });
  let browser: Browser;
  try {
    browser = await chromium.launch({ executablePath, args: CHROMIUM_FLAGS });
  } catch (error) {
    await server.close();
    throw error;
  }

  const { url } = server;
  const problems: string[] = [];
  const outsideRequests: string[] = [];

  function noteRequest(address: string): void {
    const { protocol, host } = new URL(address);
    const isInPage = protocol === 'data:' || protocol === 'blob:';
    if (!isInPage && host !== new URL(url).host) outsideRequests.push(address);
  }

  async function newContext(): Promise<BrowserContext> {
    const context = await browser.newContext({
      baseURL: url,
      hasTouch: true,
      isMobile: true,
      deviceScaleFactor: 2,
    });
    context.on('console', (message) => {
      const type = message.type();
      if (message.text() === LEFT_IN_MID_WRITE) return;
      if (type === 'error' || type === 'warning') problems.push(`${type}: ${message.text()}`);
    });
    context.on('weberror', (error) => problems.push(`uncaught: ${error.error().message}`));
    context.on('request', (request) => noteRequest(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => noteRequest(socket.url())));
    return context;
  }

  return {
    url,
    site,
    problems,
    outsideRequests,
    async openPage({ path = '/', viewport = PHONE, colorScheme = 'light', insets, context } = {}) {
      const page = await (context ?? (await newContext())).newPage();
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      if (insets) {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      }
      await page.goto(path);
      return page;
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}

import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';

import { createLog, readCoreSettings, startServer } from '../../apps/server/src';
import { launchChromium, serveApp } from '../../dev/browser/production';
import { createScratchDatabase, createStandInModel, createStandInStore } from '../../dev/server';
import { createDriver } from './driver';

/** The browser's own note of a refusal that the app handles. */
const EXPECTED_STATUS = /Failed to load resource.*status of (429|503)/;

/**
 * The production build in Chromium, in front of the real server on PostgreSQL. Returns the
 * function that installs the app afresh. A test fails on any console error or outside request.
 */
export function useStack() {
  let database, server, site, browser, model;

  beforeAll(async () => {
    database = await createScratchDatabase();
    server = await startServer({
      settings: readCoreSettings({
        DATABASE_URL: database.url,
        WARMREAD_API_HOST: '127.0.0.1',
        WARMREAD_API_PORT: '0',
        WARMREAD_REQUESTS_PER_MINUTE: '100000',
      }),
      model: { write: (brief, signal) => model.write(brief, signal), health: () => 'ok' },
      store: createStandInStore(),
      log: createLog('silent'),
    });
    site = await serveApp(inject('appFolder'), `http://127.0.0.1:${server.port}`);
    browser = await launchChromium();
  });

  afterAll(async () => {
    await browser?.close();
    await site?.close();
    await server?.close();
    await database?.drop();
  });

  return async function install({ passAgeGate = true, ...device } = {}) {
    const context = await browser.newContext({
      viewport: { width: 1000, height: 876 },
      locale: 'en-US',
      timezoneId: 'Europe/Berlin',
      colorScheme: 'dark',
      reducedMotion: 'reduce',
      ...device,
    });
    const page = await context.newPage();
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        !EXPECTED_STATUS.test(message.text()) &&
        problems.push(message.text())
    );
    page.on(
      'request',
      request =>
        /^http/.test(request.url()) &&
        !request.url().startsWith(site.url) &&
        problems.push(request.url())
    );
    onTestFinished(async () => {
      await context.close();
      expect(problems).toEqual([]);
    });

    model = recordingModel();
    const app = { ...createDriver(page), model };
    await page.goto(site.url);
    if (passAgeGate) await app.tap('Yes, I’m 16 or older');
    return app;
  };
}

/** Shows what the server received, and lets a test delay or reword the answer. */
function recordingModel() {
  const standIn = createStandInModel();
  return {
    briefs: [],
    reword: draft => draft,
    async write(brief, signal) {
      this.briefs.push(brief);
      return this.reword(await standIn.write(brief, signal), signal);
    },
    /** Holds answers back until the returned function is called, or the client leaves. */
    hold() {
      const held = [];
      this.reword = (draft, signal) =>
        new Promise((resolve, reject) => {
          held.push(() => resolve(draft));
          signal.addEventListener('abort', () => reject(new Error('The client left')));
        });
      return () => {
        this.reword = draft => draft;
        held.forEach(release => release());
      };
    },
  };
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import sirv from 'sirv';
import { createPreviewApp } from './createPreviewApp';

export { expect };

/** Serves `exportDirectory`, relative to the project, on a free loopback port. */
export async function startPreviewServer(exportDirectory) {
  const server = createServer(sirv(path.resolve(__dirname, '../..', exportDirectory))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}

/**
 * The Playwright test of the exported preview. It provides the `app` driver,
 * and fails on a console error, an uncaught error or a request to another origin.
 */
export const test = baseTest.extend({
  language: ['en', { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  baseURL: async ({}, provide) => {
    const { url, stopServer } = await startPreviewServer('dist/preview');
    await provide(url);
    stopServer();
  },

  app: async ({ page, baseURL, language, safeAreaInsets }, provide) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => new URL(request.url()).origin !== baseURL && problems.push(request.url()));

    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(createPreviewApp({ page, session, language }));
    expect(problems).toEqual([]);
  },
});

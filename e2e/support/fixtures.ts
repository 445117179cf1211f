import {expect, test as baseTest} from '@playwright/test';
import {disableReactProfiling} from './disableReactProfiling';

type Fixtures = {
  /** A test that causes a console error on purpose adds a pattern for it to this array. */
  expectedConsoleErrors: RegExp[];
  /** URLs requested outside the preview's origin. Each is blocked and fails the test. */
  externalRequestUrls: string[];
};

export const test = baseTest.extend<Fixtures>({
  context: async ({context}, runTest) => {
    await context.addInitScript(disableReactProfiling);
    await runTest(context);
  },

  expectedConsoleErrors: [
    async ({context}, runTest) => {
      const expectedPatterns: RegExp[] = [];
      const errorMessages: string[] = [];
      context.on('console', message => {
        if (message.type() === 'error') {
          errorMessages.push(message.text());
        }
      });
      context.on('weberror', webError => {
        errorMessages.push(webError.error().stack || webError.error().message);
      });

      await runTest(expectedPatterns);

      const unexpectedMessages = errorMessages.filter(
        message => !expectedPatterns.some(pattern => pattern.test(message)),
      );
      expect(unexpectedMessages, 'unexpected console errors').toEqual([]);
    },
    {auto: true},
  ],

  externalRequestUrls: [
    async ({context, baseURL}, runTest) => {
      const previewHost = new URL(String(baseURL)).host;
      const isExternalUrl = (url: URL) => url.host !== previewHost;
      const requestUrls: string[] = [];
      await context.route(isExternalUrl, route => {
        requestUrls.push(route.request().url());
        return route.abort();
      });
      await context.routeWebSocket(isExternalUrl, webSocket => {
        requestUrls.push(webSocket.url());
        return webSocket.close();
      });

      await runTest(requestUrls);

      expect(requestUrls, 'requests to other origins').toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};

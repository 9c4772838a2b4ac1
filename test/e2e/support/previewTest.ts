import {test as baseTest, expect} from '@playwright/test';

/** Deprecation notices that libraries cause by passing native props to react-native-web. */
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /\[Reanimated\] Reduced motion setting is enabled/,
];

/** Every test also fails on a console error or warning, or on a request to another origin. */
export const test = baseTest.extend({
  page: async ({page, baseURL}, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(`pageerror: ${error.message}`));
    page.on('console', message => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.some(pattern => pattern.test(message.text()))) {
        problems.push(`console: ${message.text()}`);
      }
    });
    page.context().on('request', request => {
      if (/^(https?|wss?):/.test(request.url()) && !request.url().startsWith(`${baseURL}/`)) {
        problems.push(`request: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export {expect};

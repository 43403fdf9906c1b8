const { test: baseTest, expect } = require('@playwright/test');
const { PREVIEW_URL } = require('./addresses');
const api = require('./api');
const { createPhone } = require('./phone');

// Chromium itself logs a request that fails offline or is refused; the app handles both.
const EXPECTED_BROWSER_MESSAGE = /^Failed to load resource: (net::ERR_|.* status of 4\d\d)/;

function collectProblems(page, problems) {
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !EXPECTED_BROWSER_MESSAGE.test(message.text())) problems.push(message.text());
  });
}

const test = baseTest.extend({
  /**
   * Opens the app with storage of its own, signed in as `member` (anything with an `email`) if
   * given. The test fails if any phone logs an error or a warning.
   */
  openPhone: async ({ browser }, use) => {
    const contexts = [];
    const problems = [];

    await use(
      async ({
        member,
        colorScheme = 'light',
        width = 390,
        height = 844,
        timeZone = api.TIME_ZONE,
      } = {}) => {
        const context = await browser.newContext({
          viewport: { width, height },
          colorScheme,
          locale: 'en-US',
          timezoneId: timeZone,
          reducedMotion: 'reduce',
        });
        contexts.push(context);
        const page = await context.newPage();
        collectProblems(page, problems);
        await page.goto(PREVIEW_URL);
        const phone = createPhone(page);
        if (member) {
          await phone.signIn(member.email);
          await expect(phone.getByRole('tab', 'Home')).toBeVisible();
        }
        return phone;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

module.exports = { test, expect, ...api };

const { test: baseTest, expect } = require('@playwright/test');
const { PREVIEW_URL } = require('./addresses');
const api = require('./api');
const { addPreviewFont } = require('./font');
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

/** Opens the app with storage of its own, and adds its errors and warnings to `problems`. */
async function launchPhone(browser, problems, options = {}) {
  const { member, colorScheme = 'light', width = 390, height = 844 } = options;
  const { timeZone = api.TIME_ZONE, deviceScaleFactor } = options;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    locale: 'en-US',
    timezoneId: timeZone,
    reducedMotion: 'reduce',
  });
  await addPreviewFont(context);
  const page = await context.newPage();
  collectProblems(page, problems);
  await page.goto(PREVIEW_URL);
  const phone = createPhone(page);
  if (member) {
    await phone.signIn(member.email);
    await expect(phone.getByRole('tab', 'Home')).toBeVisible();
  }
  return phone;
}

const test = baseTest.extend({
  /**
   * Opens a phone, signed in as `member` (anything with an `email`) if given. The test fails if
   * any phone logs an error or a warning.
   */
  openPhone: async ({ browser }, use) => {
    const phones = [];
    const problems = [];

    await use(async (options) => {
      const phone = await launchPhone(browser, problems, options);
      phones.push(phone);
      return phone;
    });

    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(problems, 'console errors and warnings').toEqual([]);
  },
});

module.exports = { test, expect, launchPhone, ...api };

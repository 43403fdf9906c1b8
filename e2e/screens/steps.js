const { expect } = require('@playwright/test');

// A step is a function of the phone, or the name of a button to press.

const openTab = (name) => (phone) => phone.openTab(name);
const choose = (name) => (phone) => phone.getByRole('radio', name).first().click();
const check = (name) => (phone) => phone.getByRole('checkbox', name).first().click();
const fill = (label, text) => (phone) => phone.fill(label, text);
const select = (label, option) => (phone) => phone.select(label, option);
const goOffline = (phone) => phone.goOffline();
const waitForText = (text) => (phone) => expect(phone.getByText(text).first()).toBeVisible();

const waitForToastToClose = (phone) =>
  expect(phone.page.getByTestId('toastAnimatedContainer')).toBeEmpty();

/** Sets a simulated device permission, such as "camera", to "denied" or "blocked". */
const setPermission = (name, status) => (phone) =>
  phone.page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`permission/${name}`, status],
  );

const holdRequests = (urlPattern) => (phone) => phone.page.route(urlPattern, () => {});
const failRequests = (urlPattern) => (phone) =>
  phone.page.route(urlPattern, (route) => route.abort());

const refuseRequests = (urlPattern, status, code) => (phone) =>
  phone.page.route(urlPattern, (route) =>
    route.fulfill({
      status,
      headers: { 'access-control-allow-origin': '*' },
      json: { code, message: 'Refused by the test' },
    }),
  );

const chooseFile = (buttonName, file) => async (phone) => {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(buttonName);
  await (await fileChooser).setFiles(file);
};

/** Closes every sheet and screen above the tabs, and undoes a row's network conditions. */
async function returnHome(phone) {
  const { page } = phone;
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.goOnline();
  await expect(async () => {
    if (await page.getByRole('dialog').count()) await page.keyboard.press('Escape');
    else if (await phone.getByRole('button', 'Back').count()) await phone.goBack();
    expect(await page.getByRole('dialog').count()).toBe(0);
    expect(await phone.getByRole('tab', 'Home').count()).toBe(1);
  }).toPass({ intervals: [0], timeout: 30_000 });
  await phone.openTab('Home');
}

async function runSteps(phone, steps) {
  for (const step of steps.flat(Infinity)) {
    if (typeof step === 'function') await step(phone);
    else await phone.getByRole('button', step).first().click();
  }
}

module.exports = {
  check,
  choose,
  chooseFile,
  failRequests,
  fill,
  goOffline,
  holdRequests,
  openTab,
  refuseRequests,
  returnHome,
  runSteps,
  select,
  setPermission,
  waitForText,
  waitForToastToClose,
};

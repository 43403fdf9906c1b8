const path = require('node:path');
const { AxeBuilder } = require('@axe-core/playwright');
const { expect } = require('@playwright/test');
const { SIGN_IN_CODE } = require('./api');

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../output/screenshots');

/** A user's actions on `page`. Earlier screens stay mounted, so queries match visible ones only. */
function createPhone(page) {
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });

  const phone = {
    page,
    getByRole,
    getByText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    press: (name, role = 'button') => getByRole(role, name).click(),
    fill: (label, text) => getByRole('textbox', label).fill(text),
    openTab: (name) => phone.press(name, 'tab'),
    goBack: () => phone.press('Back'),
    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /** Chooses `optionLabel` in the SelectField labelled `fieldLabel`. */
    async select(fieldLabel, optionLabel) {
      await phone.press(new RegExp(`^${fieldLabel}: `));
      await page.getByRole('dialog').last().waitFor();
      // A long list renders only its first options, and has a search box.
      const searchBox = page.getByRole('dialog').getByRole('textbox', { name: 'Search' });
      if (typeof optionLabel === 'string' && (await searchBox.count())) {
        await searchBox.fill(optionLabel);
      }
      await phone.press(optionLabel, 'radio');
    },

    /** Chooses `label` in the PickerField labelled `fieldLabel`. */
    pickOption: (fieldLabel, label) => getByRole('combobox', fieldLabel).selectOption({ label }),

    /** Sets the DateField labelled `fieldLabel` to YYYY-MM-DD or YYYY-MM-DDTHH:mm. */
    async selectDate(fieldLabel, value) {
      await phone.press(new RegExp(`^${fieldLabel}: `));
      await page.getByLabel('Chosen date').fill(value);
      await phone.press('Done');
    },

    async signIn(email) {
      await phone.fill('Work e-mail', email);
      await phone.press('Send me a code');
      await phone.fill('Six-digit code', SIGN_IN_CODE);
    },

    /** Returns everything that the app has stored, as JSON, once a pull has been stored. */
    async readStorage() {
      const readJson = async () =>
        JSON.stringify(await page.context().storageState({ indexedDB: true }));
      await expect.poll(readJson).toContain('/checkpoint');
      return readJson();
    },

    saveScreenshot: (name) =>
      page.screenshot({
        path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`),
        animations: 'disabled',
      }),

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page })
        // The app has no frames, so axe needs no second page to merge their results.
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        // Concerns keyboard scrolling in a browser; a phone scrolls by touch or screen reader.
        .disableRules(['scrollable-region-focusable'])
        .analyze();
      expect(violations.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
    },
  };
  return phone;
}

module.exports = { createPhone };

const { test: baseTest, expect, launchPhone } = require('../support/fixtures');
const { returnHome } = require('./steps');
const { applyVariant, DEFAULT_VARIANT_NAME, VARIANTS } = require('./variants');

const test = baseTest.extend({
  variantNames: [[DEFAULT_VARIANT_NAME], { option: true }],

  /** One signed-in phone for each persona, kept between tests because starting one is slow. */
  sharedPhones: [
    async ({ browser }, use) => {
      const phonesByPersona = new Map();
      const problems = [];
      async function getPhone(persona) {
        if (phonesByPersona.has(persona)) {
          const phone = phonesByPersona.get(persona);
          await applyVariant(phone.page, VARIANTS[DEFAULT_VARIANT_NAME]);
          await returnHome(phone);
        } else {
          const launch = (options) => launchPhone(browser, problems, options);
          phonesByPersona.set(persona, await persona.open(launch));
        }
        return phonesByPersona.get(persona);
      }
      await use({ getPhone, problems });
    },
    { scope: 'worker' },
  ],

  /** Returns a phone of `persona` at its first screen. Console problems fail the test. */
  getPhone: async ({ sharedPhones, openPhone }, use) => {
    await use((persona) =>
      persona.isShared ? sharedPhones.getPhone(persona) : persona.open(openPhone),
    );
    expect(sharedPhones.problems.splice(0), 'console errors and warnings').toEqual([]);
  },
});

module.exports = { test, expect };

const config = require('./playwright.config');
const { VARIANTS } = require('./screens/variants');

const variantNames = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);
for (const name of variantNames) {
  if (!VARIANTS[name]) {
    throw new Error(`VARIANTS names "${name}"; expected any of ${Object.keys(VARIANTS)}.`);
  }
}

module.exports = {
  ...config,
  testMatch: 'screens.spec.js',
  workers: 2,
  use: { ...config.use, variantNames },
};

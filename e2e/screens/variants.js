const {
  findLayoutProblems,
  measureHiddenHeight,
  setFontScale,
  waitForLayout,
} = require('./inPage');

const PHONE_HEIGHT = 844;
// Holds the longest form whole; only lists are longer.
const MAX_HEIGHT = 2800;

const VARIANTS = {
  'light-390': { colorScheme: 'light', width: 390, fontScale: 1, isAudited: true },
  'dark-390': { colorScheme: 'dark', width: 390, fontScale: 1, isAudited: true },
  'dark-320': { colorScheme: 'dark', width: 320, fontScale: 1 },
  'light-320': { colorScheme: 'light', width: 320, fontScale: 1 },
  'medium-text': { colorScheme: 'dark', width: 360, fontScale: 1.3 },
  'large-text': { colorScheme: 'light', width: 390, fontScale: 2 },
};
const DEFAULT_VARIANT_NAME = 'light-390';

/** Switches the theme, width and text size in place, at the height of a phone. */
async function applyVariant(page, { colorScheme, width, fontScale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height: PHONE_HEIGHT });
  await page.evaluate(setFontScale, fontScale);
  await page.evaluate(waitForLayout);
}

/** Lengthens the viewport, so that a picture includes what a user would scroll to. */
async function revealContent(page, { width, fontScale }) {
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight === 0) return;
  const height = Math.min(PHONE_HEIGHT + hiddenHeight, Math.round(MAX_HEIGHT * fontScale));
  await page.setViewportSize({ width, height });
  await page.evaluate(waitForLayout);
}

/** Saves the open screen as `<variantName>/<name>.png` and returns its layout problems. */
async function captureVariant(phone, name, variantName) {
  const variant = VARIANTS[variantName];
  await applyVariant(phone.page, variant);
  await revealContent(phone.page, variant);
  await phone.saveScreenshot(`${variantName}/${name}`);
  if (variant.isAudited) await phone.expectAccessible();
  return phone.page.evaluate(findLayoutProblems);
}

module.exports = { DEFAULT_VARIANT_NAME, VARIANTS, applyVariant, captureVariant };

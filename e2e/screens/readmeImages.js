const { createRequire } = require('node:module');
const path = require('node:path');
const { test } = require('../support/fixtures');
const { waitForLayout } = require('./inPage');
const { PERSONAS } = require('./personas');
const { choose, openTab, returnHome, runSteps, waitForText } = require('./steps');
const paths = require('./table/paths');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const sharp = createRequire(path.join(PROJECT_DIRECTORY, 'server/package.json'))('sharp');

const SCREEN = { width: 390, height: 844, deviceScaleFactor: 2 };
const IMAGE_WIDTH = 2000;

const showNorthYardEquipment = ['Filters', choose('North Yard'), 'Show results'];

const IMAGES = {
  overview: {
    colorScheme: 'light',
    background: '#e2e5ea',
    statusBarColor: '#f9fafb',
    screens: [[], paths.assessedJha, paths.signingJha, paths.prediction],
  },
  dark: {
    colorScheme: 'dark',
    background: '#2b2f36',
    statusBarColor: '#111111',
    screens: [
      openTab('Tasks'),
      [openTab('Equipment'), showNorthYardEquipment],
      paths.incident,
      [
        paths.more(/^Insights/),
        'All sites',
        choose('North Yard'),
        waitForText(/^North Yard since/),
      ],
    ],
  },
};

function renderRow(screenshots, { background, statusBarColor }) {
  const style = `width: ${SCREEN.width}px; border-radius: 28px; padding-top: 20px; background: ${statusBarColor}`;
  const images = screenshots.map(
    (screenshot) =>
      `<img style="${style}" src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  return `<div style="display: flex; gap: 28px; width: max-content; padding: 28px; background: ${background}">
    ${images.join('')}
  </div>`;
}

for (const [name, { colorScheme, screens, ...colors }] of Object.entries(IMAGES)) {
  test(`docs/images/${name}.png`, async ({ openPhone }) => {
    const phone = await PERSONAS.supervisor.open((options) =>
      openPhone({ ...options, ...SCREEN, colorScheme }),
    );
    const screenshots = [];
    for (const steps of screens) {
      await runSteps(phone, [steps]);
      await phone.page.evaluate(waitForLayout);
      screenshots.push(await phone.page.screenshot({ animations: 'disabled' }));
      await returnHome(phone);
    }

    const page = await phone.page.context().newPage();
    await page.setContent(renderRow(screenshots, colors));
    await sharp(await page.locator('div').screenshot())
      .resize(IMAGE_WIDTH)
      .png({ palette: true, dither: 0 })
      .toFile(path.join(PROJECT_DIRECTORY, `docs/images/${name}.png`));
  });
}

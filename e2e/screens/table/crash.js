const { PERSONAS } = require('../personas');
const { goOffline, waitForText } = require('../steps');

/** Makes Home throw when it next formats a date. React logs what a boundary catches. */
const breakRendering = ({ page }) =>
  page.evaluate(() => {
    console.error = () => {};
    // eslint-disable-next-line no-extend-native
    Date.prototype.getUTCDate = () => {
      throw new Error('getUTCDate is unavailable');
    };
  });

// prettier-ignore
module.exports = [
  {
    title: 'crash',
    persona: PERSONAS.unsharedOrganization,
    rows: [
      ['crash', 'Home', breakRendering, goOffline, waitForText('Something went wrong')],
    ],
  },
];

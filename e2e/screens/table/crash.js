const { PERSONAS } = require('../personas');
const { fill, waitForText } = require('../steps');
const { report } = require('./paths');

/** Makes the next search throw while it renders. React logs what a boundary catches. */
const breakSearch = ({ page }) =>
  page.evaluate(() => {
    console.error = () => {};
    delete String.prototype.normalize;
  });

// prettier-ignore
module.exports = [
  {
    title: 'crash',
    persona: { ...PERSONAS.supervisor, isShared: false },
    rows: [
      ['crash', 'HazardList', report(/^Hazards/), breakSearch, fill('Search', 'é'), waitForText('Something went wrong')],
    ],
  },
];

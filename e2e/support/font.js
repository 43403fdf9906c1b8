const { readFileSync } = require('node:fs');

const FONT_PATH = require.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
const FONT_URL = `data:font/woff2;base64,${readFileSync(FONT_PATH, 'base64')}`;

/** Gives the context's pages Inter, so that layout does not depend on the installed fonts. */
const addPreviewFont = (context) =>
  context.addInitScript((fontUrl) => {
    const font = new FontFace('Inter', `url(${fontUrl})`, { weight: '100 900' });
    document.fonts.add(font);
    font.load();
  }, FONT_URL);

module.exports = { addPreviewFont };

const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'output', 'pdfs');

/**
 * Runs `shareDocument`, prints the page that the preview downloads in place of a PDF, and resolves
 * with the PDF's path and its text, with whitespace collapsed. It needs Poppler's `pdftotext`.
 */
async function printSharedPdf(phone, name, shareDocument) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), shareDocument()]);
  const pdfPath = path.join(OUTPUT_DIRECTORY, `${name}.pdf`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const page = await phone.page.context().newPage();
  await page.setContent(readFileSync(await download.path(), 'utf8'));
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();
  const text = execFileSync('pdftotext', ['-raw', pdfPath, '-'], { encoding: 'utf8' });
  return { pdfPath, text: text.replace(/\s+/g, ' ') };
}

module.exports = { printSharedPdf };

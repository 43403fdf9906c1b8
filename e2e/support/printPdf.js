const { readFileSync } = require('node:fs');
const path = require('node:path');
const decodeQrCode = require('jsqr');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'output', 'pdfs');
const POINTS_PER_INCH = 72;
const SCAN_DOTS_PER_INCH = 150;

async function parsePdf(bytes) {
  // PDF.js supports Node through its legacy build.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return getDocument({ data: new Uint8Array(bytes) }).promise;
}

async function extractText(pdf) {
  let text = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    text += `${items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('')} `;
  }
  return text.replace(/\s+/g, ' ');
}

/**
 * Runs `shareDocument`, prints the page that the preview downloads in place of a PDF, and resolves
 * with the PDF.js document and its text, with whitespace collapsed.
 */
async function printSharedPdf(phone, name, shareDocument) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), shareDocument()]);
  const page = await phone.page.context().newPage();
  await page.setContent(readFileSync(await download.path(), 'utf8'));
  const pdfPath = path.join(OUTPUT_DIRECTORY, `${name}.pdf`);
  const pdf = await parsePdf(await page.pdf({ path: pdfPath, preferCSSPageSize: true }));
  await page.close();
  return { pdf, text: await extractText(pdf) };
}

/** Renders the top left `width` by `height` pixels of the first page and decodes their QR code. */
async function scanQrCode(pdf, { width, height }) {
  const page = await pdf.getPage(1);
  const { canvas, context } = pdf.canvasFactory.create(width, height);
  const viewport = page.getViewport({ scale: SCAN_DOTS_PER_INCH / POINTS_PER_INCH });
  await page.render({ canvas, viewport }).promise;
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height).data;
}

module.exports = { printSharedPdf, scanQrCode };

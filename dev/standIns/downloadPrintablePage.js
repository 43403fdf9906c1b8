import { downloadFile } from './downloadFile';

/** Stands in for the PDF service: it downloads the page, which a browser prints as that PDF. */
export const downloadPrintablePage = ({ name, content }) =>
  downloadFile({ name: `${name}.html`, content, mimeType: 'text/html' });

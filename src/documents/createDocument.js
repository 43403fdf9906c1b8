import { createPageStyles, DOCUMENT_STYLES } from './documentStyles';
import { html } from './html';

// 60 characters of up to 4 bytes each stay under the 255-byte limit of a file name.
const MAX_NAME_LENGTH = 60;
const MAX_FOOTER_LENGTH = 100;

const shortenText = (text, maxLength) => [...text].slice(0, maxLength).join('').trim();

const createFileName = (text) =>
  shortenText(text.replace(/[\u0000-\u001f\s"#%*/:<>?[\\\]^`{|}]+/g, ' '), MAX_NAME_LENGTH);

/** Returns `{ name, content, isLandscape }` for the `sharePdf` service, with `body` alone. */
export function createPlainDocument({ name, body, styles, isLandscape = false }) {
  const content = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        <style>
          ${[createPageStyles(shortenText(name, MAX_FOOTER_LENGTH), isLandscape), DOCUMENT_STYLES, styles]}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { name: createFileName(name), content: String(content), isLandscape };
}

/**
 * Like `createPlainDocument`, in the layout that all records and reports share.
 *
 * @param {object} options
 * @param {{ organizationName: string, printedAt: string }} options.imprint From `useSharePdf`.
 * @param {string} options.kind What the document is, such as "Incident report".
 * @param {string} options.title
 * @param {string} [options.subtitle]
 * @param {object} [options.badge] Markup beside the title.
 * @param {object} options.body Markup.
 * @param {object} [options.styles] More rules, from the `css` tag.
 * @param {boolean} [options.isLandscape]
 * @param {string} [options.name] For the file and the foot of each page.
 */
export function createDocument({ imprint, kind, title, subtitle, badge, body, ...options }) {
  return createPlainDocument({
    name: `${kind} - ${title}`,
    ...options,
    body: html`
      <header>
        <div class="masthead">
          <strong>${imprint.organizationName}</strong>
          <span class="label">${kind}</span>
        </div>
        <div class="title">
          <h1>${title}</h1>
          ${badge}
        </div>
        <p class="secondary">${subtitle}</p>
      </header>
      ${body}
      <footer class="secondary">Printed from Midrail on ${imprint.printedAt}</footer>
    `,
  });
}

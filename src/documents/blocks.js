/** The parts that documents are built from. Each accepts text or markup and returns markup. */
import { html } from './html';

/** Keeps the line breaks that the author typed. */
export const renderText = (text) =>
  text ? text.split('\n').map((line, index) => html`${index > 0 && html`<br />`}${line}`) : null;

export const renderBadge = ({ label, tone = 'neutral' }) =>
  html`<span class="badge tone-${tone}">${label}</span>`;

export const renderSecondary = (content) =>
  content ? html`<div class="secondary">${content}</div>` : null;

/** Renders nothing without `content`. */
export const renderSection = (title, content) =>
  content
    ? html`<h2>${title}</h2>
        <div>${content}</div>`
    : null;

/** `facts` maps labels to values. One without a value is left out. */
export function renderFacts(facts) {
  const cells = Object.entries(facts)
    .filter(([, value]) => value || value === 0)
    .map(
      ([label, value]) =>
        html`<div>
          <div class="label">${label}</div>
          ${value}
        </div>`,
    );
  return html`<div class="facts">${cells}</div>`;
}

/** `columns` maps each heading to its width in percent. */
export const renderTableHead = (columns) =>
  html`<thead>
    <tr>
      ${Object.entries(columns).map(
        ([heading, width]) => html`<th style="width: ${width}%">${heading}</th>`,
      )}
    </tr>
  </thead>`;

export const renderTableRow = (cells) =>
  html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

/** `rows` is an array of arrays of cells. Renders nothing without rows. */
export const renderTable = (columns, rows) =>
  rows.length > 0 &&
  html`<table>
    ${renderTableHead(columns)}
    <tbody>
      ${rows.map(renderTableRow)}
    </tbody>
  </table>`;

function renderPhoto(dataUrl, index, { length }) {
  const caption = `Photo ${index + 1} of ${length}`;
  const content = dataUrl
    ? html`<img class="frame" src="${dataUrl}" alt="${caption}" />`
    : html`<p class="frame secondary">This photo was not on the phone when this PDF was made.</p>`;
  return html`<figure>${content}${renderSecondary(caption)}</figure>`;
}

/** `dataUrls` has null for each photo that could not be read. */
export const renderPhotos = (dataUrls) =>
  renderSection('Photos', dataUrls.length > 0 && dataUrls.map(renderPhoto));

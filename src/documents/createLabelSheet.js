import { toQR } from 'toqr';
import { lightTheme } from '../theme/palettes';
import { createPlainDocument } from './createDocument';
import { css, html } from './html';

export const LABELS_PER_PAGE = 12;
export const MAX_LABEL_COUNT = 50 * LABELS_PER_PAGE;

// Level Q still reads with a quarter of the code scratched or dirty.
const ERROR_CORRECTION_LEVEL_Q = 3;
const QUIET_ZONE_MODULE_COUNT = 4;

// Six rows leave room for iOS, which prints a CSS point a few percent larger.
const STYLES = css`
  .sheet {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .sheet + .sheet {
    break-before: page;
  }
  .tag-label {
    display: flex;
    align-items: center;
    height: 108pt;
    padding: 3pt 10pt 3pt 3pt;
    border: 0.5pt dashed ${lightTheme.tones.neutral.indicator};
  }
  .tag-label svg {
    flex: none;
    width: 100pt;
    height: 100pt;
  }
  .tag-label div {
    min-width: 0;
  }
  .tag-label p {
    display: -webkit-box;
    overflow: hidden;
    line-height: 1.25;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
  }
  .tag-label .code {
    margin: 2pt 0;
    font-size: 15pt;
    font-weight: 800;
  }
`;

function renderQrCode(text) {
  const modules = toQR(text, ERROR_CORRECTION_LEVEL_Q);
  const size = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const extent = size + 2 * QUIET_ZONE_MODULE_COUNT;
  return html`<svg viewBox="${origin} ${origin} ${extent} ${extent}">
    <path d="${squares.join('')}" />
  </svg>`;
}

const renderLabel = ({ name, tagCode }, { organizationName }) =>
  html`<div class="tag-label">
    ${renderQrCode(tagCode)}
    <div>
      <p class="secondary">${organizationName}</p>
      <p class="code">${tagCode}</p>
      <p>${name}</p>
    </div>
  </div>`;

/** A label's QR code holds the item's tag alone, which is what the app's scanner looks up. */
export function createLabelSheet(equipment, imprint) {
  const pages = [];
  for (let start = 0; start < equipment.length; start += LABELS_PER_PAGE) {
    const labels = equipment
      .slice(start, start + LABELS_PER_PAGE)
      .map((item) => renderLabel(item, imprint));
    pages.push(html`<div class="sheet">${labels}</div>`);
  }
  return createPlainDocument({ name: 'Equipment labels', styles: STYLES, body: pages });
}

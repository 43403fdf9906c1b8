import { BRAND_COLORS, lightTheme } from '../theme/palettes';
import { css } from './html';

const { colors, tones } = lightTheme;

const TONE_STYLES = Object.entries(tones).map(
  ([name, { fill, text }]) => css`
    .tone-${name} {
      background: ${fill};
      color: ${text};
    }
  `,
);

export const DOCUMENT_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  html {
    font:
      9.5pt/1.4 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: ${colors.textPrimary};
    overflow-wrap: break-word;
  }
  header {
    margin-bottom: 10pt;
  }
  .masthead,
  .title {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12pt;
  }
  .masthead {
    margin-bottom: 12pt;
    padding-bottom: 7pt;
    border-bottom: 2pt solid ${BRAND_COLORS.navy};
  }
  .masthead strong {
    font-size: 12pt;
  }
  h1 {
    min-width: 0;
    font-size: 19pt;
    font-weight: 800;
    line-height: 1.2;
  }
  h2 {
    margin: 15pt 0 6pt;
    font-size: 11.5pt;
    break-after: avoid;
  }
  .label,
  th {
    color: ${colors.textSecondary};
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
  .secondary {
    color: ${colors.textSecondary};
    font-size: 8.5pt;
  }
  .badge {
    display: inline-block;
    padding: 1.5pt 6pt;
    border-radius: 8pt;
    font-size: 8.5pt;
    font-weight: 700;
    white-space: nowrap;
  }
  .facts {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8pt 14pt;
    padding: 10pt 12pt;
    border: 0.75pt solid ${colors.border};
    border-radius: 6pt;
    background: ${colors.background};
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 5pt 6pt;
    border-bottom: 0.75pt solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.inputBackground};
  }
  tr,
  figure,
  footer,
  .facts,
  .unbroken {
    break-inside: avoid;
  }
  .group {
    break-after: avoid;
  }
  .group td {
    padding-top: 8pt;
    border-bottom-color: ${colors.textSecondary};
    font-weight: 700;
  }
  ul {
    padding-left: 11pt;
  }
  .caption {
    margin-top: 5pt;
    break-before: avoid;
  }
  .notice {
    margin-bottom: 8pt;
    padding: 6pt 12pt;
    border-radius: 6pt;
  }
  .page-break {
    break-before: page;
  }
  figure {
    display: inline-block;
    width: 50%;
    padding: 0 6pt 8pt 0;
    vertical-align: top;
  }
  figure .frame {
    display: flex;
    align-items: center;
    justify-content: center;
    width: 100%;
    height: 185pt;
    border-radius: 6pt;
    background: ${colors.inputBackground};
    object-fit: contain;
    text-align: center;
  }
  figure p.frame {
    height: 60pt;
    padding: 12pt;
  }
  footer {
    margin-top: 14pt;
    break-before: avoid;
  }
  ${TONE_STYLES}
`;

export const PAGE_MARGIN_POINTS = 40;

// Hexadecimal escapes pass through the HTML escaping unchanged, and cannot end a CSS string.
const escapeCssString = (text) =>
  [...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('');

/** Android and Chromium read the margin from here. iOS takes it as a print option. */
export const createPageStyles = (footerText, isLandscape) => css`
  @page {
    size: letter ${isLandscape ? 'landscape' : 'portrait'};
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-left {
      content: '${escapeCssString(footerText)}';
      color: ${colors.textSecondary};
      font: 8pt sans-serif;
    }
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      color: ${colors.textSecondary};
      font: 8pt sans-serif;
    }
  }
`;

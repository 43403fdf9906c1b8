import { escape } from 'html-escaper';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return escape(String(value));
}

/**
 * A template tag that escapes every value except the result of another `html` template. Arrays are
 * concatenated, and null, undefined and false render nothing.
 */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));

/** The same tag, under the name that Prettier formats as a style sheet. */
export const css = html;

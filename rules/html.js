const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup extends String {}

function render(value) {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value instanceof Markup) return value.toString();
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template for HTML in which every value stays text, unless it is itself made by `html`. */
export const html = (strings, ...values) =>
  new Markup(strings.reduce((done, string, index) => done + render(values[index - 1]) + string));

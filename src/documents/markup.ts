/** HTML that is safe to insert without escaping. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | readonly Interpolation[] | false | undefined;

function renderValue(value: Interpolation): string {
  if (value === false || value === undefined) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'source' in value ? value.source : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. `false` and `undefined` render nothing. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: strings.map((text, index) => text + renderValue(values[index])).join('') };
}

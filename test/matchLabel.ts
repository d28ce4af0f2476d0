/** Matches a label that is `name`, alone or followed by comma-separated details. */
export function matchLabel(name: string): RegExp {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

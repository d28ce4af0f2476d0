import type { Citation } from './types';
import { recipes } from '.';

export interface BibliographyEntry extends Omit<Citation, 'locator'> {
  recipeNames: string[];
}

/** Each cited work once, oldest first, with the recipes taken from it. */
export function buildBibliography(): BibliographyEntry[] {
  const entriesByWork = new Map<string, BibliographyEntry>();
  for (const { citation, name } of recipes) {
    const { author, title, year } = citation;
    const work = JSON.stringify([author, title, year]);
    const recipeNames = [...(entriesByWork.get(work)?.recipeNames ?? []), name];
    entriesByWork.set(work, { author, title, year, recipeNames });
  }
  const getSortYear = ({ year }: BibliographyEntry): number => year ?? Number.MAX_SAFE_INTEGER;
  return [...entriesByWork.values()].sort(
    (first, second) => getSortYear(first) - getSortYear(second),
  );
}

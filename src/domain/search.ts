import { getIngredient, ingredients, recipes } from '../catalog';
import type { BaseSpirit, Ingredient, Recipe } from '../catalog/types';
import { memoize } from './memoize';
import { splitSearchTerms } from './searchText';

export { createTextMatcher, normalizeSearchText, type SearchText } from './searchText';

/** Each field is a string of words with a space around each, so `includes` finds word starts. */
interface SearchEntry<Item> {
  item: Item;
  name: string;
  /** Author and years of a recipe, aliases of an ingredient. */
  details: string;
  ingredientWords: string;
}

const BASE_SPIRIT_SYNONYMS: Partial<Record<BaseSpirit, string>> = {
  whiskey: 'whiskey whisky',
  none: 'alcohol-free non-alcoholic nonalcoholic mocktail',
};

/** A shorter term is treated as a prefix even when it is a word, as "de" and "la" are. */
const MIN_WHOLE_WORD_LENGTH = 3;

function joinWords(...texts: (string | number | undefined)[]): string {
  return ` ${splitSearchTerms(texts.join(' ')).join(' ')} `;
}

/** Adds the name without its separators, so that "fishhouse" finds "Fish-House". */
function joinNameWords(name: string): string {
  const words = splitSearchTerms(name);
  return ` ${words.join(' ')} ${words.join('')} `;
}

const getIngredientEntry = memoize((ingredient: Ingredient): SearchEntry<Ingredient> => ({
  item: ingredient,
  name: joinNameWords(ingredient.name),
  details: joinWords(...ingredient.aliases),
  ingredientWords: '',
}));

function buildRecipeEntry(recipe: Recipe): SearchEntry<Recipe> {
  const lineWords = recipe.lines
    .map((line) => getIngredientEntry(getIngredient(line.ingredientId)))
    .map((entry) => entry.name + entry.details);
  const spiritWords = recipe.baseSpirits.map((spirit) => BASE_SPIRIT_SYNONYMS[spirit] ?? spirit);
  return {
    item: recipe,
    name: joinNameWords(recipe.name),
    details: joinWords(recipe.citation.author, recipe.year, recipe.citation.year),
    ingredientWords: lineWords.join('') + joinWords(...spiritWords),
  };
}

const recipeEntries = recipes.map(buildRecipeEntry);
const ingredientEntries = ingredients
  .filter((item) => !item.isAlwaysAvailable)
  .map(getIngredientEntry);

/** Ignores a plural or possessive "s" on either side. */
function hasWord(words: string, term: string): boolean {
  const stem = term.replace(/s$/, '');
  return (
    words.includes(` ${stem} `) || words.includes(` ${stem}s `) || words.includes(` ${term}s `)
  );
}

function hasPrefix(words: string, term: string): boolean {
  return words.includes(` ${term}`);
}

/** 0 when `term` does not match. Whole words outrank prefixes, and names outrank other fields. */
function scoreTerm<Item>(entry: SearchEntry<Item>, term: string, isWholeWord: boolean): number {
  if (hasWord(entry.name, term)) return 5;
  if (hasWord(entry.details, term) || hasWord(entry.ingredientWords, term)) return 4;
  if (hasPrefix(entry.name, term)) return isWholeWord ? 3 : 5;
  if (isWholeWord) return 0;
  if (hasPrefix(entry.details, term)) return 2;
  return hasPrefix(entry.ingredientWords, term) ? 1 : 0;
}

function rankEntries<Item>(
  entries: readonly SearchEntry<Item>[],
  terms: readonly string[],
  wholeWords: readonly string[],
): Item[] {
  let matches = entries.map((entry) => ({ entry, score: 0 }));
  for (const term of terms) {
    const isWholeWord = wholeWords.includes(term);
    matches = matches.flatMap(({ entry, score }) => {
      const termScore = scoreTerm(entry, term, isWholeWord);
      return termScore > 0 ? [{ entry, score: score + termScore }] : [];
    });
  }
  return matches.sort((first, second) => second.score - first.score).map(({ entry }) => entry.item);
}

function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const terms = [...new Set(splitSearchTerms(query))];
  // A term that names an ingredient is complete: "gin" is not taken as the start of "ginger",
  // unless nothing matches otherwise.
  const wholeWords = terms.filter(
    (term) =>
      term.length >= MIN_WHOLE_WORD_LENGTH &&
      ingredientEntries.some((entry) => entry.name.includes(` ${term} `)),
  );
  const items = rankEntries(entries, terms, wholeWords);
  return items.length > 0 ? items : rankEntries(entries, terms, []);
}

/**
 * Recipes in which every term starts a word of the name, author, year, base spirits, or an
 * ingredient's name or alias. Best match first; a blank query returns all, in catalog order.
 */
export function searchRecipes(query: string): Recipe[] {
  return searchEntries(recipeEntries, query);
}

/** As `searchRecipes`, over names and aliases. Leaves out always-available ingredients. */
export function searchIngredients(query: string): Ingredient[] {
  return searchEntries(ingredientEntries, query);
}

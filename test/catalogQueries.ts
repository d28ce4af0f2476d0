import { getIngredient } from '../src/catalog';

/** Returns the ids that `id` implies, transitively. Overflows the stack on a cycle. */
export function getImpliedIds(id: string): string[] {
  return getIngredient(id).implies.flatMap((impliedId) => [impliedId, ...getImpliedIds(impliedId)]);
}

/** A period after a title or an initial does not end a sentence. */
export function countSentences(text: string) {
  return text.replace(/\b(Mr|Mrs|Dr|St|Jr|[A-Z])\. /g, '').split(/[.!?] /).length;
}

import * as z from 'zod/mini';

import { JOURNAL_KINDS, type UserRecord } from './records';
import { countCodePoints, isStorableText } from './text';

// Lengths count Unicode code points.
export const MAX_ID_LENGTH = 200;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_JOURNAL_TEXT_LENGTH = 2000;
export const MAX_RECIPES_PER_LIST = 1000;
export const MAX_SERVINGS = 500;

function buildTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.refine((text) => countCodePoints(text) <= maxLength, `Exceeds ${maxLength} code points`),
    z.refine(isStorableText, 'Contains NUL or a lone surrogate'),
  );
}

const catalogIdSchema = buildTextSchema(MAX_ID_LENGTH).check(z.minLength(1));
const uuidSchema = z.string().check(z.regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/));
const servingsSchema = z.int().check(z.minimum(1), z.maximum(MAX_SERVINGS));
export const timestampSchema = z.iso.datetime({ offset: true });

/** A record of any known type. Unknown fields pass through, since sibling apps own them. */
export const userRecordSchema: z.ZodMiniType<UserRecord> = z.discriminatedUnion('type', [
  z.looseObject({
    type: z.literal('inventoryItem'),
    ingredientId: catalogIdSchema,
    owned: z.boolean(),
    updatedAt: timestampSchema,
    deleted: z.boolean(),
  }),
  z.looseObject({
    type: z.literal('recipeMark'),
    recipeId: catalogIdSchema,
    flagged: z.boolean(),
    favorite: z.boolean(),
    updatedAt: timestampSchema,
  }),
  z.looseObject({
    type: z.literal('recipeList'),
    id: uuidSchema,
    name: buildTextSchema(MAX_LIST_NAME_LENGTH).check(z.minLength(1)),
    recipeIds: z.array(catalogIdSchema).check(z.maxLength(MAX_RECIPES_PER_LIST)),
    servingsByRecipeId: z.nullish(z.record(catalogIdSchema, servingsSchema)),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
  }),
  z.looseObject({
    type: z.literal('journalEntry'),
    id: uuidSchema,
    recipeId: catalogIdSchema,
    kind: z.enum(JOURNAL_KINDS),
    text: z.nullish(buildTextSchema(MAX_JOURNAL_TEXT_LENGTH)),
    occurredAt: z.nullish(timestampSchema),
    servings: z.nullish(servingsSchema),
    photoId: z.nullish(uuidSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deleted: z.boolean(),
  }),
]);

export function isUserRecord(value: unknown): value is UserRecord {
  return userRecordSchema.safeParse(value).success;
}

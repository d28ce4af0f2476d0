// Metro does not tree-shake, and the package's other entry points add 0.6 MB of bytecode.
import { z } from 'zod/v3';
import { JOURNAL_KINDS, type UserRecord } from './records';
import { countCodePoints, isStorableText } from './text';

// Lengths count Unicode code points.
export const MAX_ID_LENGTH = 200;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_JOURNAL_TEXT_LENGTH = 2000;
export const MAX_RECIPES_PER_LIST = 1000;
export const MAX_SERVINGS = 500;

function buildTextSchema(minLength: number, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .min(minLength)
    .refine((text) => countCodePoints(text) <= maxLength, `Exceeds ${maxLength} code points`)
    .refine(isStorableText, 'Contains NUL or a lone surrogate');
}

const catalogIdSchema = buildTextSchema(1, MAX_ID_LENGTH);
const uuidSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const servingsSchema = z.number().int().min(1).max(MAX_SERVINGS);

/** Like the server, requires seconds, and a colon in the offset. */
export const timestampSchema = z
  .string()
  .datetime({ offset: true })
  .regex(/T\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:[0-5]\d)$/);

/** A record of any known type. Unknown fields pass through, since sibling apps own them. */
export const userRecordSchema: z.ZodType<UserRecord> = z.discriminatedUnion('type', [
  z
    .object({
      type: z.literal('inventoryItem'),
      ingredientId: catalogIdSchema,
      owned: z.boolean(),
      updatedAt: timestampSchema,
      deleted: z.boolean(),
    })
    .passthrough(),
  z
    .object({
      type: z.literal('recipeMark'),
      recipeId: catalogIdSchema,
      flagged: z.boolean(),
      favorite: z.boolean(),
      updatedAt: timestampSchema,
    })
    .passthrough(),
  z
    .object({
      type: z.literal('recipeList'),
      id: uuidSchema,
      name: buildTextSchema(1, MAX_LIST_NAME_LENGTH),
      recipeIds: z.array(catalogIdSchema).max(MAX_RECIPES_PER_LIST),
      servingsByRecipeId: z.record(catalogIdSchema, servingsSchema).nullish(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      deleted: z.boolean(),
    })
    .passthrough(),
  z
    .object({
      type: z.literal('journalEntry'),
      id: uuidSchema,
      recipeId: catalogIdSchema,
      kind: z.enum(JOURNAL_KINDS),
      text: buildTextSchema(0, MAX_JOURNAL_TEXT_LENGTH).nullish(),
      occurredAt: timestampSchema.nullish(),
      servings: servingsSchema.nullish(),
      photoId: uuidSchema.nullish(),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
      deleted: z.boolean(),
    })
    .passthrough(),
]);

export function isUserRecord(value: unknown): value is UserRecord {
  return userRecordSchema.safeParse(value).success;
}

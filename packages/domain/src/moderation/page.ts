import { z } from 'zod';

export const MODERATION_PAGE_SIZE = 20;

/** The sort value and the id of the last document of the previous page. */
export const cursorSchema = z.object({
  sortValue: z.union([z.number(), z.string().max(500)]),
  id: z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/),
});

export type Cursor = z.infer<typeof cursorSchema>;

export const pageRequestSchema = z.object({ cursor: cursorSchema.nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: cursorSchema.nullable(),
  });
}

import * as z from 'zod';

import { idSchema, instantSchema } from './fields';

export const PAGE_SIZE = 30;

/** `nextCursor` is null on the last page. */
export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The sort key of the last row of the previous page. */
export type Cursor = { time: string; id: string };

export function encodeCursor({ time, id }: Cursor): string {
  return `${time}_${id}`;
}

const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([instantSchema, idSchema]))
  .transform(([time, id]): Cursor => ({ time, id }));

export const pageQuerySchema = z.object({ cursor: cursorSchema.optional() });

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

import { z } from 'zod';

// Codecs: the server and the app both work with the decoded form, and only JSON holds the encoded one.

const ID_TEXT = /^\d{1,9}$/;

/** A string on the wire, the row's number in code. */
export const id = z.codec(z.string().regex(ID_TEXT, 'Not an id'), z.int(), { decode: Number, encode: String });

/** An id that names a resource. Text that is no id becomes 0, which no row has, so it is simply not found. */
export const soughtId = z.codec(z.string().max(100), z.int(), {
  decode: (text) => (ID_TEXT.test(text) ? Number(text) : 0),
  encode: String,
});

export const idParams = z.object({ id: soughtId });

/** An ISO 8601 instant on the wire, milliseconds since the epoch in code. */
export const instant = z.codec(z.iso.datetime(), z.int(), {
  decode: Date.parse,
  encode: (time) => new Date(time).toISOString(),
});

/** A calendar day in Istanbul, as `2027-01-08`. */
export const day = z.iso.date();

/** Text that a person typed. NUL is refused because PostgreSQL can't store it. */
export const typedText = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(max)
    .refine((text) => !text.includes('\0'), 'Must not hold a NUL character');

export const PAGE_SIZE = 20;

export const pageNumber = z.codec(z.string().regex(/^[1-9]\d{0,6}$/, 'Must be a whole number from 1'), z.int(), {
  decode: Number,
  encode: String,
});

export const pageQuery = z.object({ page: pageNumber.optional() });

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodInt; page: z.ZodInt; pageSize: z.ZodInt }> =>
  z.object({ items: z.array(item), total: z.int(), page: z.int(), pageSize: z.int() });

/** The answer of a route that has nothing to tell but success. */
export const done = z.object({ ok: z.literal(true) });

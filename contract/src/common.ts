import { z } from 'zod';
import { limits } from './limits';

export const id = z.uuid('That is not a valid id.');

/** ISO 8601, in UTC. */
export const timestamp = z.iso.datetime({ offset: true, error: 'Enter a valid date and time.' });

/** Text that a person typed, trimmed. `label` starts its error messages. Length counts characters, not UTF-16 units. */
export function text(label: string, max: number, { optional = false } = {}): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .refine((value) => optional || value.length > 0, `${label} is required.`)
    .refine(
      (value) => value.length <= max || [...value].length <= max,
      `${label} can have at most ${max.toLocaleString('en')} characters.`,
    )
    .refine((value) => !value.includes('\0'), `${label} contains a NUL character, which cannot be stored.`);
}

export const email = z
  .string('E-mail address is required.')
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .regex(/^[^\s@<>,;"\p{C}]+@[^\s@<>,;".\p{C}]+(\.[^\s@<>,;".\p{C}]+)+$/u, 'Enter a valid e-mail address.');

function canonicalCase(tag: string): string {
  const cased = (part: string, position: number): string => {
    if (position > 0 && part.length === 2) return part.toUpperCase();
    if (position > 0 && part.length === 4) return part.charAt(0).toUpperCase() + part.slice(1);
    return part;
  };
  return tag.toLowerCase().split(/[-_]/).map(cased).join('-');
}

/** A BCP-47 tag, brought to its usual letter case: `pt_br` becomes `pt-BR`. */
export const languageTag = z
  .string('Choose a language.')
  .trim()
  .overwrite(canonicalCase)
  .regex(
    /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?(-([a-z\d]{5,8}|\d[a-z\d]{3}))?$/,
    'Use a language code such as en or pt-BR.',
  );

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(limits.pageSizeMax).default(limits.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  nextCursor?: string;
}

export const pageOf = <T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodOptional<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

/** `message` is fit to show a person. Some errors add fields, such as an upload's `offset`. */
export const errorBody = z.looseObject({ code: z.string(), message: z.string() });
export type ErrorBody = z.output<typeof errorBody>;

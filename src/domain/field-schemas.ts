import * as z from 'zod/mini';

export const idSchema = z.string().check(z.minLength(1));
export const optionalTextSchema = z.nullable(z.string());
export const countSchema = z.int().check(z.gte(0));
export const dateTimeSchema = z.iso.datetime();
/** Every `*Uri` field is a path relative to the document directory. */
export const pathSchema = z.string().check(z.minLength(1));

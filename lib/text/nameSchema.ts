import { z } from 'zod';

/** U+2800, the blank braille pattern, is invisible, although Unicode classifies it as a symbol. */
const VISIBLE_CHARACTER_PATTERN = /[^\p{Z}\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Returns the rule for a name that the user types. */
export function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .regex(VISIBLE_CHARACTER_PATTERN, 'Enter a name')
    .max(maxLength, `Use at most ${maxLength} characters`);
}

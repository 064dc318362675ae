import { createNameSchema } from './nameSchema';

const schema = createNameSchema(20);

it.each(['', ' \t', '\u200b \u2060', '\u00ad', '\u3164', '\ufe0f', '\u2800', '\u{e0041}'])(
  'refuses invisible name %#',
  (name) => {
    expect(schema.safeParse(name).error?.issues).toMatchObject([{ message: 'Enter a name' }]);
  },
);

it.each(['A', 'عود', '残響', '👩\u200d🎤'])('accepts "%s" unchanged', (name) => {
  expect(schema.parse(name)).toBe(name);
});

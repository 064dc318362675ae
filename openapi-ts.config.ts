import { defineConfig } from '@hey-api/openapi-ts';

/** The desktop window and its server are built together, so the window needs types but no validators. */
const DESKTOP_DOCUMENT_NAMES = ['daw', 'desktop', 'local'];

export default defineConfig([
  {
    input: './server/api/openapi.yaml',
    output: 'lib/api',
    plugins: [
      '@hey-api/client-axios',
      '@hey-api/typescript',
      'zod',
      { name: '@hey-api/sdk', validator: { response: 'zod' } },
    ],
  },
  ...DESKTOP_DOCUMENT_NAMES.map((name) => ({
    input: `./server/api/${name}.yaml`,
    output: `desktop/api/${name}`,
    plugins: ['@hey-api/typescript' as const],
  })),
]);

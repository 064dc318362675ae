import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/api/openapi.yaml',
  output: 'lib/api',
  plugins: [
    '@hey-api/client-axios',
    '@hey-api/typescript',
    'zod',
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});

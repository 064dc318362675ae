import type { CreateAxiosDefaults } from 'axios';

/** The axios settings that carry a request directly to another device, without redirects or a web page's headers. */
export type HttpTransport = Pick<CreateAxiosDefaults, 'adapter' | 'proxy' | 'maxRedirects' | 'env' | 'fetchOptions'>;

import { fetch } from 'expo/fetch';

import type { HttpTransport } from '../httpTransport';

/**
 * Expo's fetch sends no Origin header. Unlike React Native's XMLHttpRequest it can refuse redirects, which could lead
 * off the local link.
 */
export const phoneHttpTransport: HttpTransport = {
  adapter: 'fetch',
  env: { fetch },
  fetchOptions: { redirect: 'manual' },
};

import { exportPreview, servePreview } from '../../../dev/harness/preview';
import { findSkipReason } from '../../../dev/testing/requirements';
import { CHROMIUM } from './chromium';

/** Exports and serves the preview, unless PLUGHOP_PREVIEW_URL names one that is running. */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  const skipReason = findSkipReason([CHROMIUM]);
  if (skipReason !== undefined) {
    process.stderr.write(`SKIP the Chromium tests: ${skipReason}\n`);
    return undefined;
  }
  if (process.env.PLUGHOP_PREVIEW_URL !== undefined) {
    return undefined;
  }
  exportPreview();
  const server = await servePreview();
  process.env.PLUGHOP_PREVIEW_URL = server.url;
  return server.close;
}

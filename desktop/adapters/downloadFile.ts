/** Long enough for the browser to start the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Makes the browser save `content` as `fileName`. */
export function downloadFile(content: Blob, fileName: string): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

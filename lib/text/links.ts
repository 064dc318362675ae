export const LINK_LABELS = { cable: 'Cable', wifi: 'Wi-Fi', loopback: 'Local' } as const;

export type LinkName = keyof typeof LINK_LABELS;

export function formatLatency(latencyMs: number): string {
  return latencyMs < 1 ? '<1 ms' : `${Math.round(latencyMs)} ms`;
}

/** Returns text such as "Cable · 8 ms", or the link alone while `latencyMs` is unknown. */
export function formatLink(link: LinkName, latencyMs?: number): string {
  return latencyMs === undefined ? LINK_LABELS[link] : `${LINK_LABELS[link]} · ${formatLatency(latencyMs)}`;
}

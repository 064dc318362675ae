import type { InterfaceKind } from '@lib/api';

export type Link = 'cable' | 'wifi' | 'loopback';

/** `auto` and `cable` both prefer a cable. With every value, the other link is used while the preferred one is down. */
export type PreferredLink = 'auto' | 'cable' | 'wifi';

const LINK_PRECEDENCE: Link[] = ['wifi', 'cable', 'loopback'];

/** Combines how the two ends classify their own interfaces. */
export function classifyLink(localKind: InterfaceKind, remoteKind: InterfaceKind): Link {
  return LINK_PRECEDENCE.find((link) => link === localKind || link === remoteKind) ?? 'wifi';
}

/** A lower rank is better. */
export function rankLink(link: Link, preferredLink: PreferredLink): number {
  const order: Link[] = preferredLink === 'wifi' ? ['loopback', 'wifi', 'cable'] : ['loopback', 'cable', 'wifi'];
  return order.indexOf(link);
}

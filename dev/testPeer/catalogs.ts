/** Canned plugin lists. Every name and vendor is invented. */
import type { CatalogEntry } from '@lib/host/pluginProvider';

type EntryDetails = Partial<Pick<CatalogEntry, 'kind' | 'format' | 'needsHelper'>>;

function createEntry(name: string, vendor: string, details: EntryDetails = {}): CatalogEntry {
  const { kind = 'instrument', format = 'vst3', needsHelper = false } = details;
  return { id: `${format}:${name}`, name, vendor, kind, format, needsHelper, hasWindow: false };
}

/** Has 5,000 parameters of every kind. */
export const MANY_PARAMETERS_ENTRY = createEntry('Modular Matrix', 'Patchwork Audio', { format: 'clap' });
/** Has 1,150 presets. */
export const MANY_PRESETS_ENTRY = createEntry('Library Keys', 'Northlight', { format: 'lv2' });
/** Has neither parameters nor presets. The test host cannot open its window. */
export const WINDOW_ONLY_ENTRY = { ...createEntry('Tape Sampler', 'Ivory Hall'), hasWindow: true };
export const HELPER_ENTRY = createEntry('Concert Grand', 'Ivory Hall', { needsHelper: true });
const LONG_NAME_ENTRY = createEntry(
  'Symphonic Chamber Strings Professional Edition – Divisi Violas (Close Microphones)',
  'The Consolidated Orchestral Sampling and Restoration Company',
);

/** A desktop's plugins, with each case that the Picker has to show. */
export const STUDIO_CATALOG: CatalogEntry[] = [
  createEntry('Aurora Poly', 'Northlight'),
  createEntry('Aurora Poly', 'Northlight', { format: 'clap' }),
  createEntry('Aurora Poly', 'Northlight', { format: 'lv2' }),
  createEntry('Basement Bass', 'Patchwork Audio', { format: 'lv2' }),
  HELPER_ENTRY,
  createEntry('Drum Vault', '', { kind: 'unknown', needsHelper: true }),
  createEntry('Électrique Mk II', 'Atelier Sonore', { format: 'clap' }),
  MANY_PRESETS_ENTRY,
  MANY_PARAMETERS_ENTRY,
  LONG_NAME_ENTRY,
  createEntry('Полярный синтезатор', 'Звуковая лаборатория'),
  createEntry('عود الشرق', 'استوديو النغم'),
  createEntry('さくら箏シンセサイザー', '月光音響'),
  createEntry('Cathedral Reverb', 'Ivory Hall', { kind: 'effect' }),
  createEntry('Reel Echo', 'Patchwork Audio', { kind: 'effect' }),
  createEntry('Reel Echo', 'Patchwork Audio', { kind: 'effect', format: 'clap' }),
  createEntry('Silver Plate', 'Northlight', { kind: 'effect', format: 'lv2' }),
  createEntry('Spring Tank', 'Atelier Sonore', { kind: 'effect', format: 'lv2' }),
  createEntry('Vintage Chamber', 'Ivory Hall', { kind: 'effect', needsHelper: true }),
];

const ADJECTIVES = ['Amber', 'Copper', 'Frozen', 'Golden', 'Hollow', 'Lunar', 'Molten', 'Rusty', 'Solar', 'Velvet'];
const INSTRUMENT_NOUNS = ['Bass', 'Drums', 'Keys', 'Lead', 'Organ', 'Pad', 'Strings'];
const EFFECT_NOUNS = ['Chamber', 'Echo', 'Hall', 'Plate'];
const VENDORS = ['Northlight', 'Patchwork Audio', 'Ivory Hall', 'Atelier Sonore'];
const FORMATS = ['vst3', 'clap', 'lv2'] as const;

export function createLargeCatalog(pluginCount = 2000): CatalogEntry[] {
  const nouns = [...INSTRUMENT_NOUNS, ...EFFECT_NOUNS];
  return Array.from({ length: pluginCount }, (_, index) => {
    const noun = nouns[index % nouns.length];
    const name = `${ADJECTIVES[index % ADJECTIVES.length]} ${noun} ${index + 1}`;
    const kind = EFFECT_NOUNS.includes(noun) ? 'effect' : 'instrument';
    return createEntry(name, VENDORS[index % VENDORS.length], { kind, format: FORMATS[index % FORMATS.length] });
  });
}

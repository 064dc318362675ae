import type { Parameter } from '@lib/api/types.gen';

/** Two of the eight slots stay free. */
const DEFAULT_KNOB_COUNT = 6;

/** What a player reaches for first, in that order. Within a role, an earlier pattern is the better match. */
const ROLE_PATTERNS: RegExp[][] = [
  [/cut ?off/i, /(filter|vcf|dcf).*freq/i, /bright|muffl|\btone\b/i],
  [/\breso(nance)?\b/i, /\b(res|q)\b/i],
  [/(amp|vca|dca).*attack/i, /attack|\batt\b/i],
  [/(amp|vca|dca).*release/i, /release|\brel\b/i],
  [/detune/i],
  [/\bmix\b|blend/i],
  [/reverb|\bwet\b/i],
  [/drive|distort/i],
  [/decay/i],
  [/vibrato|tremolo|chorus/i],
];

/** Returns the parameters for the knobs of a plugin that is opened for the first time. */
export function chooseDefaultParameters(parameters: readonly Parameter[]): Parameter[] {
  const candidates = parameters.filter(
    ({ kind, min, max }) => (kind === 'continuous' || kind === 'integer') && max > min,
  );
  const matches = ROLE_PATTERNS.flatMap((patterns) => findBestMatch(candidates, patterns) ?? []);
  return [...new Set([...matches, ...candidates.slice(0, DEFAULT_KNOB_COUNT)])].slice(0, DEFAULT_KNOB_COUNT);
}

/** Prefers the shortest name, because "Cutoff" is the control itself and "LFO to cutoff" is an amount. */
function findBestMatch(candidates: Parameter[], patterns: RegExp[]): Parameter | undefined {
  for (const pattern of patterns) {
    const matches = candidates.filter(({ name }) => pattern.test(name));
    if (matches.length > 0) {
      return matches.reduce((best, match) => (match.name.length < best.name.length ? match : best));
    }
  }
  return undefined;
}

/** A typed number and the text that follows it, such as 1.2 and "kHz". */
export interface Quantity {
  /** The readings of the digits. There are two for "1,200", which is 1.2 or 1200 depending on the typist's locale. */
  amounts: number[];
  /** In lower case. */
  suffix: string;
}

interface UnitScale {
  dimension: string;
  factor: number;
}

const UNIT_SCALES = new Map<string, UnitScale>(
  [
    { spellings: ['hz', 'hertz'], dimension: 'frequency', factor: 1 },
    { spellings: ['khz'], dimension: 'frequency', factor: 1000 },
    { spellings: ['ms', 'msec'], dimension: 'time', factor: 1 },
    { spellings: ['s', 'sec', 'secs', 'second', 'seconds'], dimension: 'time', factor: 1000 },
    { spellings: ['ct', 'cent', 'cents'], dimension: 'pitch', factor: 1 },
    { spellings: ['st', 'semi', 'semitone', 'semitones'], dimension: 'pitch', factor: 100 },
    { spellings: ['oct', 'octave', 'octaves'], dimension: 'pitch', factor: 1200 },
    { spellings: ['%', 'percent'], dimension: 'percentage', factor: 1 },
    { spellings: ['°', 'deg', 'degrees'], dimension: 'angle', factor: 1 },
  ].flatMap(({ spellings, ...scale }) => spellings.map((spelling) => [spelling, scale] as const)),
);

const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;

/** Returns undefined if `text` does not start with a number. */
export function parseQuantity(text: string): Quantity | undefined {
  const match = /^([+-]?[\d., ]+)([^\d]*)$/.exec(text.replace(/[−–]/, '-').replace(/\s/g, ' ').trim());
  if (match === null) {
    return undefined;
  }
  const digits = match[1].trim().replace(/^([+-]) +/, '$1');
  const amounts: number[] = [];
  if (DECIMAL_NUMBER.test(digits)) {
    amounts.push(Number(digits.replace(',', '.')));
  }
  if (GROUPED_NUMBER.test(digits)) {
    amounts.push(Number(digits.replace(/[, ]/g, '')));
  }
  return amounts.length > 0 ? { amounts, suffix: match[2].trim().toLowerCase() } : undefined;
}

/** Converts `amount` from the unit that `suffix` names to `unit`. Returns undefined if they measure different things. */
export function convertAmount(amount: number, suffix: string, unit: string): number | undefined {
  const targetSpelling = unit.toLowerCase();
  if (suffix === '' || suffix === targetSpelling) {
    return amount;
  }
  if (suffix === 'k') {
    return targetSpelling === 'khz' ? amount : amount * 1000;
  }
  const source = UNIT_SCALES.get(suffix);
  const target = UNIT_SCALES.get(targetSpelling);
  if (source === undefined || source.dimension !== target?.dimension) {
    return undefined;
  }
  return (amount * source.factor) / target.factor;
}

/** A typed number and the text that follows it, such as 1.2 and "kHz". */
interface Quantity {
  /** The readings of the digits. There are two for "1,200", which is 1.2 or 1200 depending on the typist's locale. */
  amounts: number[];
  suffix: string;
}

interface UnitScale {
  baseUnit: string;
  factor: number;
}

const UNIT_SCALES = new Map<string, UnitScale>(
  [
    { spellings: ['hz', 'hertz'], baseUnit: 'Hz', factor: 1 },
    { spellings: ['khz'], baseUnit: 'Hz', factor: 1000 },
    { spellings: ['ms', 'msec'], baseUnit: 'ms', factor: 1 },
    { spellings: ['s', 'sec', 'secs', 'second', 'seconds'], baseUnit: 'ms', factor: 1000 },
    { spellings: ['ct', 'cent', 'cents'], baseUnit: 'ct', factor: 1 },
    { spellings: ['st', 'semi', 'semitone', 'semitones'], baseUnit: 'ct', factor: 100 },
    { spellings: ['oct', 'octave', 'octaves'], baseUnit: 'ct', factor: 1200 },
    { spellings: ['db'], baseUnit: 'dB', factor: 1 },
    { spellings: ['%', 'percent'], baseUnit: '%', factor: 1 },
    { spellings: ['°', 'deg', 'degrees'], baseUnit: '°', factor: 1 },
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
  return amounts.length > 0 ? { amounts, suffix: match[2].trim() } : undefined;
}

/** Converts `amount` from the unit that `suffix` names to `unit`. Returns undefined if they measure different things. */
export function convertAmount(amount: number, suffix: string, unit: string): number | undefined {
  const sourceSpelling = suffix.toLowerCase();
  const targetSpelling = unit.toLowerCase();
  if (sourceSpelling === '' || sourceSpelling === targetSpelling) {
    return amount;
  }
  if (sourceSpelling === 'k') {
    return targetSpelling === 'khz' ? amount : amount * 1000;
  }
  const source = UNIT_SCALES.get(sourceSpelling);
  const target = UNIT_SCALES.get(targetSpelling);
  if (source === undefined || source.baseUnit !== target?.baseUnit) {
    return undefined;
  }
  return (amount * source.factor) / target.factor;
}

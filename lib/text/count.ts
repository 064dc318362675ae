/** Returns text such as "1 preset" or "1,150 presets". The plural of `noun` must end in "s". */
export function formatCount(count: number, noun: string): string {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${noun}${count === 1 ? '' : 's'}`;
}

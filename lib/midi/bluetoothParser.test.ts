import fc from 'fast-check';

import { BluetoothMidiParser } from './bluetoothParser';

const HEADER = 0x80;
const TIMESTAMP = 0x91;
const CHORD = [
  [0x90, 60, 100],
  [0x90, 64, 101],
  [0x90, 67, 102],
];

function parsePackets(...packets: Iterable<number>[]) {
  const parser = new BluetoothMidiParser();
  return packets.flatMap((packet) => parser.parsePacket(Uint8Array.from([HEADER, ...packet])));
}

it('reads a chord in running status without timestamps', () => {
  expect(parsePackets([TIMESTAMP, 0x90, 60, 100, 64, 101, 67, 102])).toEqual(CHORD);
});

it('reads a chord in running status with timestamps', () => {
  expect(parsePackets([TIMESTAMP, 0x90, 60, 100, TIMESTAMP, 64, 101, TIMESTAMP, 67, 102])).toEqual(CHORD);
});

it('reads a chord whose timestamps look like system status bytes', () => {
  expect(parsePackets([0xf0, ...CHORD[0], 0xf7, ...CHORD[1], 0xf8, ...CHORD[2]])).toEqual(CHORD);
});

it('reads channel pressure, which has one data byte', () => {
  expect(parsePackets([TIMESTAMP, 0xd3, 10, 20])).toEqual([
    [0xd3, 10],
    [0xd3, 20],
  ]);
});

it('keeps running status across clock and song position messages', () => {
  const clock = [TIMESTAMP, 0xf8];
  const songPosition = [TIMESTAMP, 0xf2, 1, 2];
  const packet = [TIMESTAMP, ...CHORD[0], ...clock, TIMESTAMP, 64, 101, ...songPosition, TIMESTAMP, 67, 102];
  expect(parsePackets(packet)).toEqual(CHORD);
});

it('skips a System Exclusive message that spans packets', () => {
  const firstPacket = [TIMESTAMP, ...CHORD[0], TIMESTAMP, 0xf0, 1, 2];
  const secondPacket = [3, 4, TIMESTAMP, 0xf7, TIMESTAMP, ...CHORD[1]];
  expect(parsePackets(firstPacket, secondPacket)).toEqual(CHORD.slice(0, 2));
});

it('returns only well-formed channel messages for any packets', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array({ maxLength: 40 })), (packets) => {
      for (const [status, ...dataBytes] of parsePackets(...packets)) {
        expect(status >= 0x80 && status < 0xf0).toBe(true);
        expect(dataBytes).toHaveLength(status >= 0xc0 && status < 0xe0 ? 1 : 2);
        expect(Math.max(...dataBytes)).toBeLessThan(0x80);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

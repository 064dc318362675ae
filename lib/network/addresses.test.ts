import { isInSubnet, parseTypedAddress } from './addresses';

it.each([
  ['192.168.1.20', 24816],
  [' 192.168.1.20:5000 ', 5000],
  ['192,168,1,20', 24816],
  ['http://192.168.1.20:5000/', 5000],
])('parses the typed address "%s"', (text, port) => {
  expect(parseTypedAddress(text)).toEqual({ address: '192.168.1.20', port });
});

it.each(['', '192.168.1', '192.168.1.256', '010.0.0.1', 'studio.example', '10.0.0.1:', '10.0.0.1:0', '10.0.0.1:65536'])(
  'refuses the typed address "%s"',
  (text) => {
    expect(() => parseTypedAddress(text)).toThrow(expect.objectContaining({ code: 'invalid_address' }));
  },
);

it.each([
  ['172.20.10.14', true],
  ['172.20.10.16', false],
  ['fe80::1', false],
])("tests whether %s is in an iPhone hotspot's subnet", (address, expected) => {
  expect(isInSubnet(address, { address: '172.20.10.1', netmask: '255.255.255.240' })).toBe(expected);
});

import { createUnreachableError, PeerError } from '@lib/network/peerError';
import { UserFacingError } from '@lib/util/errors';

import { describeError, describeErrorWithAdvice } from './errors';

describe('describeError', () => {
  it("keeps a host's reason that is worded for the user", () => {
    const message = 'Install the desktop helper to open this plugin';

    expect(describeError(new PeerError('helper_required', message))).toBe(message);
  });

  it('omits the detail of a socket error', () => {
    const error = createUnreachableError('127.0.0.1:1 did not answer: ECONNREFUSED');

    expect(describeError(error)).toBe('Host did not respond');
  });

  it.each([
    ['unreachable', 'Plughop is not running on this computer'],
    ['limit_exceeded', 'The host has reached its limit of 16 sessions'],
  ] as const)('keeps a message of %s that is worded for the user', (code, message) => {
    expect(describeError(new PeerError(code, message))).toBe(message);
  });

  it('names the limit that was exceeded', () => {
    const error = new PeerError('limit_exceeded', 'message exceeds the limit of 100000 JSON values');

    expect(describeError(error)).toBe('Message exceeds the limit of 100000 JSON values');
  });

  it('keeps the message of a UserFacingError', () => {
    expect(describeError(new UserFacingError('iPad has no free space'))).toBe('iPad has no free space');
  });

  it('keeps a reason that starts with a name in lower case', () => {
    const error = new PeerError('plugin_crashed', 'synthv1 keeps crashing. Your sound is kept.');
    expect(describeError(error)).toBe(error.message);
  });

  it.each(['Strings: Violas failed to load', 'Studio PC has no state for Violas (Close)'])(
    'returns all of "%s" and omits the detail',
    (message) => {
      const error = PeerError.fromBody({ code: 'plugin_failed', message, detail: 'dlopen returned (null)' });

      expect(describeError(error)).toBe(message);
    },
  );

  it.each([
    new TypeError("Cannot read property 'id' of undefined"),
    new Error('knob slot 3 has no parameter'),
    new RangeError('Invalid array length'),
    { code: 'ERR_SHARING_FAILED', message: 'Call to function has been rejected' },
    undefined,
  ])('hides the text of %p', (error) => {
    expect(describeError(error)).toBe('Something unexpected happened. Try again.');
  });
});

it('describeErrorWithAdvice adds the next step to a timeout', () => {
  const error = new PeerError('timeout', 'Host did not respond');

  expect(describeErrorWithAdvice(error)).toMatch(/^Host did not respond\. Check that it’s awake/);
});

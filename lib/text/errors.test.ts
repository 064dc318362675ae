import { PeerError } from '@lib/network/peerError';

import { describeError, describeErrorWithAdvice } from './errors';

describe('describeError', () => {
  it("keeps a host's reason that is worded for the user", () => {
    const message = 'Install the desktop helper to open this plugin';

    expect(describeError(new PeerError('helper_required', message))).toBe(message);
  });

  it('replaces the message of a socket error', () => {
    const error = new PeerError('unreachable', '127.0.0.1:1 did not answer: ECONNREFUSED');

    expect(describeError(error)).toBe('Host did not respond');
  });

  it('describes a technical message by its code', () => {
    expect(describeError({ code: 'plugin_failed', message: 'instantiate returned NULL' })).toBe(
      'The plugin wouldn’t load',
    );
  });

  it('keeps the meaning of a notice that starts with a lower-case plugin name', () => {
    const notice = { code: 'plugin_restarted', message: 'synthv1 crashed and was restarted with your last sound' };

    expect(describeError(notice)).toBe('The plugin crashed and was restarted with your last sound');
  });

  it('drops the signal from a crash', () => {
    expect(describeError(new PeerError('plugin_crashed', 'The plugin crashed (signal: killed)'))).toBe(
      'The plugin crashed',
    );
  });

  it.each([
    new TypeError("Cannot read property 'id' of undefined"),
    new Error('knob slot 3 has no parameter'),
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

import { MAX_EVENT_COUNT } from '@lib/constants/protocol';

import { EventQueue } from './eventQueue';

it('applies the oldest event instead of growing past its limit', () => {
  const queue = new EventQueue();
  const appliedFrames: number[] = [];
  for (let frame = 1; frame <= MAX_EVENT_COUNT + 2; frame++) {
    queue.addEvent({ frame, apply: () => appliedFrames.push(frame) });
  }
  expect(appliedFrames).toEqual([1, 2]);
});

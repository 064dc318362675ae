import { createNanoEvents } from 'nanoevents';

import { PeerError } from '@lib/network/peerError';
import type { Rectangle, Size } from '@lib/util/geometry';

import type { SessionEvents } from '../playerSession';
import { WindowStream } from './windowStream';

const INSTANCE_ID = 3;
const WHOLE_WINDOW = { x: 0, y: 0, width: 400, height: 200 };
const LEFT_HALF = { x: 0, y: 0, width: 200, height: 200 };
const RIGHT_HALF = { x: 200, y: 0, width: 200, height: 200 };

function startStream(startWindow = jest.fn().mockResolvedValue(undefined)) {
  const emitter = createNanoEvents<SessionEvents>();
  const session = {
    on: emitter.on.bind(emitter),
    startWindow,
    stopWindow: jest.fn(),
    acknowledgeWindowFrame: jest.fn(),
  };
  const stream = new WindowStream(session, INSTANCE_ID);
  let sequence = 0;
  stream.start();

  function getTileIds(): number[] {
    const state = stream.getState();
    return state.phase === 'streaming' ? state.picture.tiles.map((tile) => tile.id) : [];
  }
  function sendFrame(rectangles: Rectangle[], { width, height }: Size = WHOLE_WINDOW): void {
    const tiles = rectangles.map((rectangle) => ({ ...rectangle, imageUri: 'data:image/png;base64,' }));
    emitter.emit('windowFrame', { sequence: ++sequence, width, height, tiles });
  }
  function drawFrame(rectangles: Rectangle[], size?: Size): void {
    sendFrame(rectangles, size);
    getTileIds().forEach(stream.markTileDrawn);
  }
  return { session, stream, getTileIds, sendFrame, drawFrame };
}

describe('WindowStream', () => {
  it('acknowledges a frame only when all of its tiles are drawn', () => {
    const { session, stream, sendFrame } = startStream();
    sendFrame([LEFT_HALF, RIGHT_HALF]);

    stream.markTileDrawn(0);
    expect(session.acknowledgeWindowFrame).not.toHaveBeenCalled();

    stream.markTileDrawn(1);
    expect(session.acknowledgeWindowFrame.mock.calls).toEqual([[1]]);
  });

  it('acknowledges frames in order when their tiles are drawn out of order', () => {
    const { session, stream, sendFrame } = startStream();
    sendFrame([WHOLE_WINDOW]);
    sendFrame([WHOLE_WINDOW]);
    stream.markTileDrawn(1);
    sendFrame([]);

    stream.markTileDrawn(0);

    expect(session.acknowledgeWindowFrame.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('keeps a tile until the tile over it is drawn', () => {
    const { getTileIds, sendFrame, drawFrame } = startStream();
    drawFrame([WHOLE_WINDOW]);

    sendFrame([WHOLE_WINDOW]);
    sendFrame([LEFT_HALF]);

    expect(getTileIds()).toEqual([0, 1, 2]);
  });

  it('drops a tile that several later tiles cover together', () => {
    const { getTileIds, drawFrame } = startStream();

    [[WHOLE_WINDOW], [LEFT_HALF], [RIGHT_HALF], []].forEach((rectangles) => drawFrame(rectangles));

    expect(getTileIds()).toEqual([1, 2]);
  });

  it('keeps its tiles when the size changes', () => {
    const { getTileIds, drawFrame } = startStream();
    drawFrame([LEFT_HALF, RIGHT_HALF]);

    drawFrame([], LEFT_HALF);

    expect(getTileIds()).toEqual([0, 1]);
  });

  it("reports the host's reason when the window does not open", async () => {
    const { stream } = startStream(
      jest.fn().mockRejectedValue(new PeerError('window_unavailable', 'Xvfb is not installed')),
    );

    await new Promise<void>((resolve) => stream.subscribe(resolve));

    expect(stream.getState()).toEqual({ phase: 'failed', reason: 'Xvfb is not installed' });
  });

  it("closes the host's window when it is stopped", () => {
    const { session, stream } = startStream();
    stream.stop();
    expect(session.stopWindow).toHaveBeenCalled();
  });

  it('ignores frames after it is stopped', () => {
    const { stream, getTileIds, sendFrame } = startStream();
    stream.stop();
    sendFrame([WHOLE_WINDOW]);
    expect(getTileIds()).toEqual([]);
  });
});

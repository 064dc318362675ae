import { setTimeout as sleep } from 'node:timers/promises';

import { decode as decodeJpeg } from 'jpeg-js';
import { PNG } from 'pngjs';

import { MAIN_INSTANCE_ID } from '@lib/constants/protocol';
import type { PlayerSession } from '@lib/player/playerSession';
import { type WindowPicture, WindowStream } from '@lib/player/window/windowStream';
import { type Rectangle, subtractRectangle } from '@lib/util/geometry';

/** A window that sends no frame for this long has finished drawing. */
const IDLE_DURATION_MS = 300;
/** An animated window is never idle, so its picture is taken once it has been complete for this many checks. */
const MAX_COMPLETE_CHECK_COUNT = 10;
const PICTURE_TIMEOUT_MS = 30_000;

/** Streams the instrument's window to a view that draws each tile at once. */
export function startWindowStream(session: PlayerSession): WindowStream {
  const stream = new WindowStream(session, MAIN_INSTANCE_ID);
  stream.subscribe(() => {
    const state = stream.getState();
    if (state.phase === 'streaming') {
      state.picture.tiles.forEach((tile) => stream.markTileDrawn(tile.id));
    }
  });
  stream.start();
  return stream;
}

function isPictureComplete({ width, height, tiles }: WindowPicture): boolean {
  let gaps: Rectangle[] = [{ x: 0, y: 0, width, height }];
  for (const tile of tiles) {
    gaps = gaps.flatMap((gap) => subtractRectangle(gap, tile));
  }
  return gaps.length === 0;
}

/** Resolves once tiles cover the whole window and it has finished drawing. */
export async function waitForPicture(stream: WindowStream): Promise<WindowPicture> {
  const deadlineMs = performance.now() + PICTURE_TIMEOUT_MS;
  let completeCheckCount = 0;
  while (performance.now() < deadlineMs) {
    const previousState = stream.getState();
    await sleep(IDLE_DURATION_MS);
    const state = stream.getState();
    if (state.phase === 'failed') {
      throw new Error(`the window is unavailable: ${state.reason}`);
    }
    if (state.phase === 'streaming' && isPictureComplete(state.picture)) {
      completeCheckCount++;
      if (state === previousState || completeCheckCount >= MAX_COMPLETE_CHECK_COUNT) {
        return state.picture;
      }
    }
  }
  throw new Error(`the window's picture was incomplete after ${PICTURE_TIMEOUT_MS} ms`);
}

function decodeImage(imageUri: string): PNG {
  const [header, base64] = imageUri.split(',');
  const bytes = Buffer.from(base64, 'base64');
  if (header.includes('image/png')) {
    return PNG.sync.read(bytes);
  }
  const { width, height, data } = decodeJpeg(bytes);
  const image = new PNG({ width, height });
  image.data.set(data);
  return image;
}

function encodePicture({ width, height, tiles }: WindowPicture): Buffer {
  const canvas = new PNG({ width, height });
  for (const tile of tiles.filter(({ x, y }) => x < width && y < height)) {
    const clippedWidth = Math.min(tile.width, width - tile.x);
    const clippedHeight = Math.min(tile.height, height - tile.y);
    PNG.bitblt(decodeImage(tile.imageUri), canvas, 0, 0, clippedWidth, clippedHeight, tile.x, tile.y);
  }
  return PNG.sync.write(canvas);
}

/** Returns a PNG file of the instrument's window, drawn from the tiles that the app would show. */
export async function captureWindow(session: PlayerSession): Promise<Buffer> {
  const stream = startWindowStream(session);
  try {
    return encodePicture(await waitForPicture(stream));
  } finally {
    stream.stop();
  }
}

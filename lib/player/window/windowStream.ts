import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { WindowFrame, WindowTile } from '@lib/api/types.gen';
import { describeError } from '@lib/text/errors';

import type { PlayerSession } from '../playerSession';
import { type Rectangle, type Size, subtractRectangle } from '@lib/util/geometry';

type WindowSession = Pick<PlayerSession, 'on' | 'startWindow' | 'stopWindow' | 'acknowledgeWindowFrame'>;

export interface PictureTile extends WindowTile {
  id: number;
}

export interface WindowPicture extends Size {
  /** In drawing order: a later tile covers an earlier one. */
  tiles: readonly PictureTile[];
}

type WindowState =
  { phase: 'opening' } | { phase: 'streaming'; picture: WindowPicture } | { phase: 'failed'; reason: string };

interface StackedTile {
  tile: PictureTile;
  /** The parts that no later tile has been drawn over. */
  visibleParts: Rectangle[];
}

interface UndrawnFrame {
  sequence: number;
  undrawnTileIds: Set<number>;
}

/**
 * Assembles one plugin's window from frames of changed tiles. A tile is dropped only after the tiles over it have been
 * drawn, so the picture never flickers, and a frame is acknowledged only then, so the host never outruns the view.
 */
export class WindowStream {
  private readonly emitter = createNanoEvents<{ change: () => void }>();
  private state: WindowState = { phase: 'opening' };
  private stack: StackedTile[] = [];
  private undrawnFrames: UndrawnFrame[] = [];
  private nextTileId = 0;
  private unsubscribeFromFrames: Unsubscribe | undefined;

  constructor(
    private readonly session: WindowSession,
    private readonly instanceId: number,
  ) {}

  /** Returns the same object until the state changes. */
  readonly getState = (): WindowState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => this.emitter.on('change', listener);

  /** Also retries after a failure. */
  start(): void {
    this.unsubscribeFromFrames?.();
    this.unsubscribeFromFrames = this.session.on('windowFrame', (frame) => this.addFrame(frame));
    this.stack = [];
    this.undrawnFrames = [];
    this.setState({ phase: 'opening' });
    void this.requestWindow();
  }

  stop(): void {
    this.unsubscribeFromFrames?.();
    this.unsubscribeFromFrames = undefined;
    this.session.stopWindow();
  }

  /** The view calls this for each tile once it is on screen, or has failed to decode. */
  readonly markTileDrawn = (tileId: number): void => {
    if (!this.undrawnFrames.some((frame) => frame.undrawnTileIds.delete(tileId))) {
      return;
    }
    const drawnIndex = this.stack.findIndex(({ tile }) => tile.id === tileId);
    const cover = this.stack[drawnIndex].tile;
    for (const earlier of this.stack.slice(0, drawnIndex)) {
      earlier.visibleParts = earlier.visibleParts.flatMap((part) => subtractRectangle(part, cover));
    }
    this.acknowledgeDrawnFrames();
  };

  private async requestWindow(): Promise<void> {
    const subscription = this.unsubscribeFromFrames;
    try {
      await this.session.startWindow(this.instanceId);
    } catch (error) {
      if (subscription === this.unsubscribeFromFrames) {
        this.setState({ phase: 'failed', reason: describeError(error) });
      }
    }
  }

  private addFrame({ sequence, width, height, tiles }: WindowFrame): void {
    this.dropHiddenTiles();
    const newTiles = tiles.map((tile) => ({ ...tile, id: this.nextTileId++ }));
    this.stack.push(...newTiles.map((tile) => ({ tile, visibleParts: [tile] })));
    this.undrawnFrames.push({ sequence, undrawnTileIds: new Set(newTiles.map((tile) => tile.id)) });
    this.setState({ phase: 'streaming', picture: { width, height, tiles: this.stack.map(({ tile }) => tile) } });
    this.acknowledgeDrawnFrames();
  }

  /** An undrawn tile stays even if it is hidden, because its frame is acknowledged only when the view reports it. */
  private dropHiddenTiles(): void {
    this.stack = this.stack.filter(
      ({ tile, visibleParts }) =>
        visibleParts.length > 0 || this.undrawnFrames.some((frame) => frame.undrawnTileIds.has(tile.id)),
    );
  }

  private acknowledgeDrawnFrames(): void {
    while (this.undrawnFrames[0]?.undrawnTileIds.size === 0) {
      const [frame] = this.undrawnFrames.splice(0, 1);
      this.session.acknowledgeWindowFrame(frame.sequence);
    }
  }

  private setState(state: WindowState): void {
    this.state = state;
    this.emitter.emit('change');
  }
}

import { Image } from 'expo-image';
import { memo, type ReactElement, type ReactNode, useSyncExternalStore } from 'react';

import type { PictureTile, WindowStream } from '@lib/player/window/windowStream';

/** The only component that renders for each frame. It mounts the new tiles and leaves the others alone. */
export function WindowTiles({ stream }: { stream: WindowStream }): ReactNode {
  const state = useSyncExternalStore(stream.subscribe, stream.getState);
  return (
    state.phase === 'streaming' &&
    state.picture.tiles.map((tile) => <Tile key={tile.id} tile={tile} onDrawn={stream.markTileDrawn} />)
  );
}

interface TileProps {
  tile: PictureTile;
  onDrawn: (tileId: number) => void;
}

const Tile = memo(function Tile({ tile: { id, x, y, width, height, imageUri }, onDrawn }: TileProps): ReactElement {
  return (
    <Image
      source={imageUri}
      cachePolicy="none"
      contentFit="fill"
      loading="eager"
      accessibilityIgnoresInvertColors
      // A clip is antialiased when the picture is scaled, which would show as a seam between tiles.
      style={{ position: 'absolute', left: x, top: y, width, height, overflow: 'visible' }}
      onDisplay={() => onDrawn(id)}
      onError={() => onDrawn(id)}
    />
  );
});

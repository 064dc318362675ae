import { type ReactElement, useEffect, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useEditedSession } from '@lib/hooks/player/useEditedSession';
import { useLayoutSize } from '@lib/hooks/useLayoutSize';
import type { Size } from '@lib/util/geometry';
import { INITIAL_VIEWPORT, refitViewport } from '@lib/player/window/viewport';
import { WindowPointer } from '@lib/player/window/windowPointer';
import type { WindowStream } from '@lib/player/window/windowStream';

import { getWindowMouseProps } from './getWindowMouseProps';
import { useWindowGesture } from './useWindowGesture';
import { WindowTiles } from './WindowTiles';

/** The desktop window's browser otherwise scales each tile by itself, which leaves seams. Phones ignore it. */
const SINGLE_LAYER_STYLE = { willChange: 'transform' };

function usePictureLength(stream: WindowStream, dimension: keyof Size): number {
  return useSyncExternalStore(stream.subscribe, () => {
    const state = stream.getState();
    return state.phase === 'streaming' ? state.picture[dimension] : 0;
  });
}

interface WindowCanvasProps {
  stream: WindowStream;
  pluginName: string;
  isScrollMode: boolean;
}

export function WindowCanvas({ stream, pluginName, isScrollMode }: WindowCanvasProps): ReactElement {
  const session = useEditedSession();
  const width = usePictureLength(stream, 'width');
  const height = usePictureLength(stream, 'height');
  const [viewSize, handleLayout] = useLayoutSize();
  const bounds = useMemo(() => ({ viewSize, windowSize: { width, height } }), [viewSize, width, height]);
  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const pointer = useMemo(() => new WindowPointer(session), [session]);
  const gesture = useWindowGesture({ viewport, bounds, pointer, isScrollMode });

  useEffect(() => viewport.set(refitViewport(viewport.get(), bounds)), [viewport, bounds]);
  // A canvas that unmounts during a drag must not leave the host's button down.
  useEffect(() => pointer.endDrag, [pointer]);

  const pictureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const mouseProps = getWindowMouseProps(viewport, bounds, pointer);
  const canvas = (
    <View style={styles.canvas} onLayout={handleLayout} {...mouseProps}>
      <Animated.View
        accessible
        role="img"
        aria-label={`Window of ${pluginName}`}
        accessibilityHint="The Parameters pane lists the same settings"
        style={[styles.picture, { width, height }, pictureStyle]}
      >
        <WindowTiles stream={stream} />
      </Animated.View>
    </View>
  );
  return mouseProps ? canvas : <GestureDetector gesture={gesture}>{canvas}</GestureDetector>;
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  picture: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    ...SINGLE_LAYER_STYLE,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

function hasArea({ width, height }: Size): boolean {
  return width > 0 && height > 0;
}

/** Returns the overlap of two rectangles, or undefined if there is none. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle | undefined {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return hasArea({ width, height }) ? { x, y, width, height } : undefined;
}

/** Returns the parts of `source` outside `cover`: at most four rectangles. */
export function subtractRectangle(source: Rectangle, cover: Rectangle): Rectangle[] {
  const overlap = intersectRectangles(source, cover);
  if (!overlap) {
    return [source];
  }
  const overlapRight = overlap.x + overlap.width;
  const overlapBottom = overlap.y + overlap.height;
  return [
    { x: source.x, y: source.y, width: source.width, height: overlap.y - source.y },
    { x: source.x, y: overlapBottom, width: source.width, height: source.y + source.height - overlapBottom },
    { x: source.x, y: overlap.y, width: overlap.x - source.x, height: overlap.height },
    { x: overlapRight, y: overlap.y, width: source.x + source.width - overlapRight, height: overlap.height },
  ].filter(hasArea);
}

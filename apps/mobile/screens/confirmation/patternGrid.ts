import type { ViewStyle } from 'react-native';

/** The pattern's geometry. The functions are worklets, since the gesture runs on the UI thread. */

export const CELL = 88;
export const NODES = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const LINE_WIDTH = 6;

/** Small enough that a diagonal stroke passes between the nodes beside it. */
const REACH = 32;

export interface Point {
  x: number;
  y: number;
}

export function centreOf(node: number): Point {
  'worklet';
  return { x: (((node - 1) % 3) + 0.5) * CELL, y: (Math.floor((node - 1) / 3) + 0.5) * CELL };
}

export function nodeAt({ x, y }: Point): number | undefined {
  'worklet';
  return NODES.find((node) => Math.hypot(centreOf(node).x - x, centreOf(node).y - y) <= REACH);
}

/** A free node that lies on the way is taken too, so a quick stroke and a slow one are the same. */
export function extendPattern(pattern: string, node: number): string {
  'worklet';
  if (pattern.includes(String(node))) return pattern;
  if (!pattern) return String(node);
  const [from, to] = [centreOf(Number(pattern.slice(-1))), centreOf(node)];
  const passed = nodeAt({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  return passed && !pattern.includes(String(passed))
    ? `${pattern}${passed}${node}`
    : `${pattern}${node}`;
}

export function lineBetween(from: Point, to: Point): Pick<ViewStyle, 'width' | 'transform'> {
  'worklet';
  const width = Math.hypot(to.x - from.x, to.y - from.y);
  return {
    width,
    transform: [
      { translateX: (from.x + to.x - width) / 2 },
      { translateY: (from.y + to.y - LINE_WIDTH) / 2 },
      { rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` },
    ],
  };
}

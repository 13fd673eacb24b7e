import type { Position } from './location';

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** About 300 m, so that a lone pin still shows its streets. */
const MIN_SPAN_DEGREES = 0.003;
const MARGIN = 1.5;

function extent(values: number[]): [middle: number, span: number] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max((high - low) * MARGIN, MIN_SPAN_DEGREES)];
}

/** The part of the map that shows all of at least one position. */
export function regionAround(positions: Position[]): Region {
  const [latitude, latitudeDelta] = extent(positions.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extent(positions.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

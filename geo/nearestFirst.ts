import type {LatLon} from '../models/position';
import {distanceM} from './sphere';

const PAGE_SIZE = 20;
/** Distances from the anchor are kept in whole centimetres. */
const STEPS_PER_M = 100;

/**
 * Ranks places by distance from a moving point, exactly, without sorting them
 * all at each move. They are sorted once from an anchor. A move of d from there
 * changes no distance by more than d, so a page of the true order lies among
 * the places within 2d of the same page of the anchor's order.
 */
export function createNearestFirst<Place extends LatLon>(
  places: readonly Place[],
) {
  const count = places.length;
  // Each holds a distance and an index in one number, which sorts natively.
  const entries = new Float64Array(count);
  let anchor: LatLon | null = null;
  let wastedSinceAnchoring = 0;

  function anchorAt(position: LatLon) {
    for (let index = 0; index < count; index++) {
      entries[index] =
        Math.round(distanceM(position, places[index]!) * STEPS_PER_M) * count +
        index;
    }
    entries.sort();
    wastedSinceAnchoring = 0;
    return (anchor = position);
  }

  function page(from: LatLon, start: number): Place[] {
    const end = Math.min(start + PAGE_SIZE, count);
    const movedM = distanceM(anchor ?? anchorAt(from), from);
    const reach = (2 * movedM * STEPS_PER_M + 2) * count;
    let low = start;
    let high = end;
    while (low > 0 && entries[low - 1]! >= entries[start]! - reach) {
      low--;
    }
    while (high < count && entries[high]! <= entries[end - 1]! + reach) {
      high++;
    }
    // Anchor afresh once the widening margins have cost as much as that does.
    wastedSinceAnchoring += high - low - (end - start);
    if (movedM > 0 && wastedSinceAnchoring > count / 3) {
      anchorAt(from);
      return page(from, start);
    }
    return Array.from(entries.subarray(low, high), entry => {
      const index = entry % count;
      return {index, awayM: distanceM(from, places[index]!)};
    })
      .sort((a, b) => a.awayM - b.awayM || a.index - b.index)
      .slice(start - low, end - low)
      .map(({index}) => places[index]!);
  }

  /** Gives the place at each rank, working out only the pages that are asked for. */
  return (from: LatLon) => {
    const pages: Place[][] = [];
    return (rank: number) => {
      const number = Math.floor(rank / PAGE_SIZE);
      return (pages[number] ??= page(from, number * PAGE_SIZE))[
        rank % PAGE_SIZE
      ]!;
    };
  };
}

import type {LinePoint} from '../models/mapMessages';
import type {LatLon} from '../models/position';

const PIECE_POINTS = 500;

/**
 * Cuts a growing line into short pieces, so that a new point redraws one piece however
 * long the line is. Each call gives the pieces that it changed, by their number.
 */
export function createPieceCutter() {
  let index = -1;
  let piece: LatLon[] = [];
  let pieceSegment: number | undefined;

  return (added: LinePoint[]) => {
    const changed = new Map<number, LatLon[]>();
    for (const [lat, lon, segment] of added) {
      if (segment !== pieceSegment || piece.length === PIECE_POINTS) {
        piece = segment === pieceSegment ? piece.slice(-1) : [];
        pieceSegment = segment;
        index++;
      }
      if (piece.push({lat, lon}) > 1) {
        changed.set(index, piece);
      }
    }
    return changed;
  };
}

import type {TileId} from '../../../models/map';

/** A tile is drawn in this many cells each way. */
export const CELLS = 48;

/** A value at each corner of a tile's cells, and one cell beyond. */
export type Field = (column: number, row: number) => number;

type Corner = [x: number, y: number, value: number];

function random(x: number, y: number, seed: number) {
  const wave = Math.sin(x * 127.1 + y * 311.7 + seed * 74.7) * 43758.5453;
  return wave - Math.floor(wave) - 0.5;
}

const blend = (from: number, to: number, share: number) =>
  from + (to - from) * share * share * (3 - 2 * share);

function smoothNoise(x: number, y: number, seed: number) {
  const left = Math.floor(x);
  const top = Math.floor(y);
  return blend(
    blend(random(left, top, seed), random(left + 1, top, seed), x - left),
    blend(
      random(left, top + 1, seed),
      random(left + 1, top + 1, seed),
      x - left,
    ),
    y - top,
  );
}

/** Fractal noise, about ±0.5, that runs on from one tile and zoom to the next. */
export function noiseField(
  {z, x, y}: TileId,
  seed: number,
  octaves: number,
  sizeInHills = 1,
): Field {
  // Far out, the same hills would be specks, so every fifth zoom has larger ones.
  const hillZoom = Math.min(15, Math.floor((z + 2) / 5) * 5) + 0.7;
  const scale = 2 ** (hillZoom - z) / sizeInHills;
  const side = CELLS + 3;
  const values = Float32Array.from({length: side * side}, (_, index) => {
    let east = (x + ((index % side) - 1) / CELLS) * scale;
    let south = (y + (Math.floor(index / side) - 1) / CELLS) * scale;
    let sum = 0;
    for (let octave = 0; octave < octaves; octave++) {
      sum += smoothNoise(east, south, seed) * 0.45 ** octave;
      // Turned as well as halved, which hides the noise's square lattice.
      [east, south] = [1.6 * east - 1.2 * south, 1.2 * east + 1.6 * south];
    }
    return sum;
  });
  return (column, row) => values[(row + 1) * side + column + 1]!;
}

/** Marching squares: where a field is above a level, and the line along that level. */
export function contour(field: Field, level: number) {
  const area = new Path2D();
  const line = new Path2D();

  function addCell(corners: Corner[]) {
    const outline: [number, number][] = [];
    let crossings = 0;
    corners.forEach(([x, y, value], index) => {
      const [nextX, nextY, next] = corners[(index + 1) % 4]!;
      if (value > level) {
        outline.push([x, y]);
      }
      if (value > level !== next > level) {
        const share = (level - value) / (next - value);
        const crossing: [number, number] = [
          x + (nextX - x) * share,
          y + (nextY - y) * share,
        ];
        outline.push(crossing);
        line[crossings++ % 2 ? 'lineTo' : 'moveTo'](...crossing);
      }
    });
    outline.forEach((point, index) =>
      area[index ? 'lineTo' : 'moveTo'](...point),
    );
  }

  for (let y = 0; y < CELLS; y++) {
    let runStart = 0;
    for (let x = 0; x < CELLS; x++) {
      const a = field(x, y);
      const b = field(x + 1, y);
      const c = field(x + 1, y + 1);
      const d = field(x, y + 1);
      if (Math.min(a, b, c, d) <= level) {
        if (x > runStart) {
          area.rect(runStart, y, x - runStart, 1);
        }
        runStart = x + 1;
        if (Math.max(a, b, c, d) > level) {
          addCell([
            [x, y, a],
            [x + 1, y, b],
            [x + 1, y + 1, c],
            [x, y + 1, d],
          ]);
        }
      }
    }
    area.rect(runStart, y, CELLS - runStart, 1);
  }
  return {area, line};
}

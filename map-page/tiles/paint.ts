import type {TileId} from '../../models/map';
import type {MapTheme} from '../../models/mapMessages';
import {createCanvas} from '../canvas';
import type {TilePicture} from './pictures';

/**
 * Cuts a tile from its picture and gives it the theme's tones. The provider's own
 * dark styles would leave the tiles that were saved by day useless after sunset.
 */
export async function paintTile(
  tile: TileId,
  {bitmap, tile: source}: TilePicture,
  {name, colors}: MapTheme,
  drawnOnWhite: boolean,
): Promise<ImageBitmap> {
  const scale = 2 ** (tile.z - source.z);
  if (scale === 1 && name === 'light') {
    return bitmap;
  }
  const size = bitmap.width;
  const context = createCanvas(size, size);

  function blendPicture(operation: GlobalCompositeOperation) {
    context.globalCompositeOperation = operation;
    context.drawImage(
      bitmap,
      -(tile.x % scale) * size,
      -(tile.y % scale) * size,
      size * scale,
      size * scale,
    );
  }

  function blendColor(operation: GlobalCompositeOperation, color: string) {
    context.globalCompositeOperation = operation;
    context.fillStyle = color;
    context.fillRect(0, 0, size, size);
  }

  blendPicture('source-over');
  if (name !== 'light') {
    if (drawnOnWhite) {
      // Light and dark change places, while water stays blue and woods green.
      blendColor('difference', 'white');
      blendPicture('hue');
      blendColor('screen', colors.page);
    }
    if (name === 'night') {
      blendColor('saturation', 'black');
      blendColor('multiply', 'red');
    }
    if (!drawnOnWhite) {
      blendColor('multiply', name === 'night' ? 'gray' : 'silver');
    }
    // The fills have covered what was transparent.
    blendPicture('destination-in');
  }
  return createImageBitmap(context.canvas);
}

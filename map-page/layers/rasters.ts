import {
  addProtocol,
  type Map as MapLibre,
  type RasterSourceSpecification,
} from 'maplibre-gl';
import {MAX_ENLARGED_LEVELS, tileKey} from '../../geo/tiles';
import type {MapMode, OwnMap, TileId} from '../../models/map';
import type {Handlers, MapCommands, MapTheme} from '../../models/mapMessages';
import {feature} from '../geometry';
import {paintTile} from '../tiles/paint';
import {decodePicture, findPicture, tileRead} from '../tiles/pictures';
import {addOverlay, stroke} from './overlay';

/** The provider's tiles are enlarged beyond this zoom. */
export const PROVIDER_PYRAMID = {tileSize: 256, maxzoom: 19};

const PROVIDER = 'provider';
const TRANSPARENT = new ArrayBuffer(0);
const DRAWN_ON_WHITE: MapMode[] = ['standard', 'terrain'];

function parseTileUrl(url: string) {
  const [, , name = '', z, x, y] = url.split('/');
  return {name, tile: {z: Number(z), x: Number(x), y: Number(y)}};
}

const outlineOf = ({minZoom, bounds: {west, south, east, north}}: OwnMap) =>
  feature(
    {
      type: 'LineString',
      coordinates: [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    },
    {minZoom},
  );

/** The provider's tiles, and the user's own maps above them. */
export function addRasters(map: MapLibre, theme: MapTheme) {
  /** Downloads that the map has yet to draw. */
  const fresh = new Map<string, {tile: TileId; picture: string}>();
  let ownMapIds: string[] = [];
  // Shows where a map is when the view is too wide for its coarsest tiles.
  const outlines = addOverlay(map, 'outlines', {
    outlines: {
      ...stroke(theme.colors.accent, 1.5),
      filter: ['<', ['zoom'], ['get', 'minZoom']],
    },
  });

  addProtocol(PROVIDER, async ({url}) => {
    const {name, tile} = parseTileUrl(url);
    const mode = name as MapMode;
    const key = tileKey(mode, tile);
    const download = fresh.get(key);
    fresh.delete(key);
    const found = await (download
      ? decodePicture(tile, download.picture)
      : findPicture({mode}, tile));
    return {
      data: found
        ? await paintTile(tile, found, theme, DRAWN_ON_WHITE.includes(mode))
        : TRANSPARENT,
    };
  });

  addProtocol('own', async ({url}) => {
    const {name, tile} = parseTileUrl(url);
    const found = await findPicture({ownMapId: name}, tile);
    return {
      data: found ? await paintTile(tile, found, theme, false) : TRANSPARENT,
    };
  });

  function add(
    id: string,
    source: Omit<RasterSourceSpecification, 'type'>,
    under: string,
  ) {
    map.addSource(id, {...source, type: 'raster'});
    map.addLayer(
      {id, type: 'raster', source: id, paint: {'raster-fade-duration': 0}},
      under,
    );
  }

  function remove(id: string) {
    if (map.getLayer(id)) {
      map.removeLayer(id).removeSource(id);
    }
  }

  function drawFresh() {
    if (fresh.size > 0) {
      map.refreshTiles(
        PROVIDER,
        [...fresh.values()].map(({tile}) => tile),
      );
    }
  }
  // A tile that was still loading, or just out of view, missed its refresh.
  map.on('idle', drawFresh);
  map.on('moveend', drawFresh);

  return {
    setMode({mode}) {
      fresh.clear();
      remove(PROVIDER);
      add(
        PROVIDER,
        {...PROVIDER_PYRAMID, tiles: [`${PROVIDER}://${mode}/{z}/{x}/{y}`]},
        ownMapIds[0] ?? 'outlines',
      );
    },
    setOwnMaps({maps}) {
      ownMapIds.forEach(remove);
      const coarsestFirst = [...maps].sort((a, b) => a.maxZoom - b.maxZoom);
      ownMapIds = coarsestFirst.map(({id}) => id);
      for (const {id, minZoom, maxZoom, bounds} of coarsestFirst) {
        const {west, south, east, north} = bounds;
        add(
          id,
          {
            tiles: [`own://${id}/{z}/{x}/{y}`],
            tileSize: 256,
            minzoom: minZoom,
            maxzoom: maxZoom,
            // A source's bounds cannot cross the antimeridian.
            bounds:
              east > 180
                ? [-180, south, 180, north]
                : [west, south, east, north],
          },
          'outlines',
        );
        map.setLayerZoomRange(id, 0, maxZoom + MAX_ENLARGED_LEVELS);
      }
      outlines.draw(maps.map(outlineOf));
    },
    tileRead,
    tileDownloaded(download) {
      fresh.set(tileKey(download.mode, download.tile), download);
      map.refreshTiles(PROVIDER, [download.tile]);
    },
  } satisfies Partial<Handlers<MapCommands>>;
}

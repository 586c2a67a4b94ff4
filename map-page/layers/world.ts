import type {FeatureCollection, MultiPolygon, Polygon} from 'geojson';
import type {Map as MapLibre} from 'maplibre-gl';
import {feature as fromTopology} from 'topojson-client';
import atlas from 'world-atlas/countries-110m.json';
import type {MapTheme} from '../../models/mapMessages';
import {feature, flatRing} from '../geometry';
import {addOverlay, stroke} from './overlay';

/** Any closer, a coast drawn to 1:110 million would mislead. */
const maxzoom = 5;

/** Natural Earth's countries, so that a map with no tiles is not empty. */
export function addWorld(map: MapLibre, {colors}: MapTheme) {
  const {features: countries} = fromTopology(
    atlas as unknown as Parameters<typeof fromTopology>[0],
    'countries',
  ) as unknown as FeatureCollection<Polygon | MultiPolygon>;

  map.addLayer({
    id: 'sea',
    type: 'background',
    maxzoom,
    paint: {'background-color': colors.tint},
  });
  addOverlay(
    map,
    'world',
    {
      land: {type: 'fill', maxzoom, paint: {'fill-color': colors.card}},
      borders: {...stroke(colors.outline, 0.6), maxzoom},
    },
    {maxzoom},
  ).draw(
    countries
      .flatMap(({geometry}) =>
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
      )
      .map(rings =>
        feature({type: 'Polygon', coordinates: rings.map(flatRing)}),
      ),
  );
}

import type {Feature} from 'geojson';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  GeoJSONSource,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  Map as MapLibre,
  SymbolLayerSpecification,
} from 'maplibre-gl';

type Unbound<Layer> = Omit<Layer, 'id' | 'source'>;

export type OverlayLayer =
  | Unbound<CircleLayerSpecification>
  | Unbound<FillLayerSpecification>
  | Unbound<LineLayerSpecification>
  | Unbound<SymbolLayerSpecification>;

/** Puts an empty set of features, and the layers that draw it, on top of the map. */
export function addOverlay(
  map: MapLibre,
  name: string,
  layers: Record<string, OverlayLayer>,
  options?: Partial<GeoJSONSourceSpecification>,
) {
  map.addSource(name, {
    type: 'geojson',
    data: {type: 'FeatureCollection', features: []},
    // Places features to 5 mm, for RTK work.
    maxzoom: 20,
    ...options,
  });
  Object.entries(layers).forEach(([id, layer]) =>
    map.addLayer({...layer, id, source: name}),
  );
  const source = map.getSource<GeoJSONSource>(name)!;
  return {
    source,
    draw: (features: Feature[]) =>
      source.setData({type: 'FeatureCollection', features}),
  };
}

export const stroke = (
  color: string,
  width: number,
  paint?: LineLayerSpecification['paint'],
): OverlayLayer => ({
  type: 'line',
  layout: {'line-join': 'round', 'line-cap': 'round'},
  paint: {'line-color': color, 'line-width': width, ...paint},
});

export const ring = (fill: string, edge: string): OverlayLayer => ({
  type: 'circle',
  paint: {
    'circle-radius': 4.5,
    'circle-color': fill,
    'circle-stroke-width': 2.5,
    'circle-stroke-color': edge,
  },
});

/** Limits a layer to the features that have this role. */
export const only = (role: string, layer: OverlayLayer): OverlayLayer => ({
  ...layer,
  filter: ['==', ['get', 'role'], role],
});

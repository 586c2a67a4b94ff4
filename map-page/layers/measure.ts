import type {Map as MapLibre} from 'maplibre-gl';
import type {MapCommands, MapTheme} from '../../models/mapMessages';
import {closed, feature, line, point, polygon} from '../geometry';
import {addOverlay, only, ring, stroke} from './overlay';

export function addMeasure(map: MapLibre, {colors}: MapTheme) {
  const {draw} = addOverlay(map, 'measure', {
    measuredArea: only('area', {
      type: 'fill',
      paint: {'fill-color': colors.action, 'fill-opacity': 0.22},
    }),
    measuredEdge: only('line', stroke(colors.card, 6)),
    measuredLine: only('line', stroke(colors.action, 3)),
    measuredVertex: only('vertex', ring(colors.card, colors.action)),
  });

  return {
    setMeasure({measurement, filled}: MapCommands['setMeasure']) {
      const vertices = measurement?.vertices ?? [];
      const outline =
        measurement?.mode === 'area' ? closed(vertices) : vertices;
      draw([
        ...(filled ? [feature(polygon(vertices), {role: 'area'})] : []),
        ...(vertices.length > 1
          ? [feature(line(outline), {role: 'line'})]
          : []),
        ...vertices.map(vertex => feature(point(vertex), {role: 'vertex'})),
      ]);
      // Two quick taps are two vertices.
      map.doubleClickZoom[measurement ? 'disable' : 'enable']();
    },
  };
}

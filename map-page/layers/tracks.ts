import type {Feature} from 'geojson';
import type {Map as MapLibre} from 'maplibre-gl';
import type {LinePoint, MapCommands, MapTheme} from '../../models/mapMessages';
import {createExtent} from '../extent';
import {feature, line, point} from '../geometry';
import {createPieceCutter} from '../pieces';
import {addOverlay, only, ring, stroke} from './overlay';

interface DrawnLine {
  cut: ReturnType<typeof createPieceCutter>;
  extent: ReturnType<typeof createExtent>;
  featureIds: Set<string>;
  /** The piece that a recording is still adding to. */
  tail?: Feature;
}

export function addTracks(map: MapLibre, {colors}: MapTheme) {
  const lines = new Map<string, DrawnLine>();
  const edge = stroke(colors.card, 6.5);
  const recording = stroke(colors.accent, 4);
  const {source} = addOverlay(
    map,
    'tracks',
    {
      trackEdge: edge,
      savedTrack: only('saved', stroke(colors.warning, 3)),
      followedTrack: only('followed', stroke(colors.danger, 7)),
      recordingTrack: only('recording', recording),
      trackStart: only('start', ring(colors.card, colors.text)),
    },
    {tolerance: 1},
  );
  // Apart from the rest, which a new point then leaves alone.
  const tail = addOverlay(map, 'tail', {tailEdge: edge, tail: recording});
  map.moveLayer('tailEdge', 'trackEdge');

  function begin(lineId: string, [lat, lon]: LinePoint) {
    const drawn: DrawnLine = {
      cut: createPieceCutter(),
      extent: createExtent(),
      featureIds: new Set([lineId]),
    };
    lines.set(lineId, drawn);
    drawn.extent([{lat, lon}]);
    source.updateData({
      add: [{...feature(point({lat, lon}), {role: 'start'}), id: lineId}],
    });
    return drawn;
  }

  return {
    setTrack({lineId, role, added}: MapCommands['setTrack']) {
      const drawn = lines.get(lineId) ?? begin(lineId, added[0]!);
      const pieces = [...drawn.cut(added)].map(([index, points]): Feature => {
        const id = `${lineId}/${index}`;
        drawn.featureIds.add(id);
        drawn.extent(points);
        return {...feature(line(points), {role}), id};
      });
      if (role === 'recording' && pieces.length > 0) {
        if (drawn.tail && drawn.tail.id !== pieces[0]?.id) {
          pieces.unshift(drawn.tail);
        }
        tail.draw(pieces.slice(-1));
        drawn.tail = pieces.pop();
      }
      if (pieces.length > 0) {
        // Each replaces the piece that has its id.
        source.updateData({add: pieces});
      }
    },
    boundsOf: (lineId: string) => lines.get(lineId)?.extent([]),
    removeTrack({lineId}: MapCommands['removeTrack']) {
      const drawn = lines.get(lineId);
      lines.delete(lineId);
      source.updateData({remove: [...(drawn?.featureIds ?? [])]});
      if (drawn?.tail) {
        tail.draw([]);
      }
    },
  };
}

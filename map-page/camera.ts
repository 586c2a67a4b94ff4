import type {Map as MapLibre} from 'maplibre-gl';
import type {Bounds, FollowMode} from '../models/map';
import type {Handlers, MapCommands, MapPosition} from '../models/mapMessages';
import type {LatLon} from '../models/position';
import {tellApp} from './bridge';
import {createExtent} from './extent';

const WALKING_ZOOM = 15;
const CLOSEST_FRAMING_ZOOM = 20;
/** Of the clear part of the map, on each side of what is framed. */
const FRAME_MARGIN = 0.18;
const GLIDE_MS = 250;

/** Decides what the map looks at. Until it is `placed`, that is whatever it has been offered. */
export function createCamera(map: MapLibre, placed: boolean) {
  const offeredExtent = createExtent();
  let follow: FollowMode = 'free';
  let position: MapPosition | null = null;
  /** Stays in view while the sheet or the window changes size. */
  let framed: Bounds | null = null;
  let held = false;
  let arriving = false;

  function frame(bounds: Bounds) {
    framed = bounds;
    const {west, south, east, north} = bounds;
    const {clientWidth, clientHeight} = map.getContainer();
    const {bottom = 0} = map.getPadding();
    const room = Math.min(clientWidth, clientHeight - bottom);
    if (room > 0) {
      map.fitBounds([west, south, east, north], {
        padding: room * FRAME_MARGIN,
        maxZoom:
          west === east && south === north
            ? Math.max(map.getZoom(), WALKING_ZOOM)
            : CLOSEST_FRAMING_ZOOM,
        animate: false,
      });
    }
  }

  function keepUp() {
    // Moving the camera would cut a gesture or a zoom short.
    if (!position || follow === 'free' || held || map.isZooming()) {
      return;
    }
    const {lat, lon, courseDeg} = position;
    const inView = map.getBounds().contains({lat, lon});
    const zoomIn = !placed || (arriving && map.getZoom() < WALKING_ZOOM - 6);
    map.easeTo({
      center: {lat, lon},
      bearing: follow === 'northUp' ? 0 : (courseDeg ?? map.getBearing()),
      ...(zoomIn && {zoom: WALKING_ZOOM}),
      duration: inView && !zoomIn ? GLIDE_MS : 0,
    });
    settle();
    arriving = false;
  }

  function settle() {
    placed = true;
    framed = null;
  }

  function release() {
    settle();
    follow = 'free';
    tellApp({type: 'panned'});
  }

  const refit = () => (framed ? frame(framed) : keepUp());

  map.on('resize', refit);
  map.on('movestart', ({originalEvent}) => {
    if (
      originalEvent instanceof KeyboardEvent &&
      originalEvent.key.startsWith('Arrow')
    ) {
      release();
    } else if (originalEvent) {
      settle();
    }
  });
  map.on('dragstart', ({originalEvent}) => {
    const pinching =
      originalEvent &&
      'touches' in originalEvent &&
      originalEvent.touches.length > 1;
    if (!pinching) {
      release();
    }
  });

  return {
    /** While a finger is on the map. */
    hold(holding: boolean) {
      held = holding;
    },
    keepUpWith(latest: MapPosition | null) {
      position = latest;
      keepUp();
    },
    offer(points: LatLon[]) {
      if (!placed && points.length > 0) {
        frame(offeredExtent(points));
      }
    },
    zoomInto(centre: LatLon, zoom: number) {
      release();
      map.easeTo({center: centre, zoom});
    },
    commands: {
      setFollow(command) {
        follow = command.follow;
        arriving = position !== null;
        keepUp();
      },
      setInset({bottom}) {
        map.setPadding({bottom});
        refit();
      },
      turnNorthUp: () => map.resetNorth({duration: GLIDE_MS}),
      zoomBy({levels}) {
        settle();
        // At once, so that quick presses add up.
        map.setZoom(map.getZoom() + levels);
      },
      show({points}) {
        placed = true;
        frame(createExtent()(points));
      },
    } satisfies Partial<Handlers<MapCommands>>,
  };
}

export type Camera = ReturnType<typeof createCamera>;

import {Map as MapLibre} from 'maplibre-gl';
import type {MapCommands} from '../models/mapMessages';
import {tellApp} from './bridge';
import {TAP_SLOP} from './gestures';

const WHOLE_WORLD = {centre: {lat: 25, lon: 10}, zoom: 0, bearingDeg: 0};

/** An empty map that is ready for layers, or null where it cannot be drawn. */
export async function createMap({
  theme,
  language,
  label,
  camera,
}: MapCommands['start']): Promise<MapLibre | null> {
  const {centre, zoom, bearingDeg} = camera ?? WHOLE_WORLD;
  const root = document.documentElement;
  root.lang = language;
  document.title = label;
  Object.entries(theme.colors).forEach(([name, color]) =>
    root.style.setProperty(`--${name}`, color),
  );

  let map: MapLibre;
  try {
    map = new MapLibre({
      container: 'map',
      style: {version: 8, sources: {}, layers: []},
      center: centre,
      zoom,
      bearing: bearingDeg,
      locale: {'Map.Title': label},
      // The app draws the credit, where its sheets cannot cover it.
      attributionControl: false,
      clickTolerance: TAP_SLOP,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
  } catch {
    tellApp({type: 'unsupported'});
    return null;
  }
  // A gloved pinch would turn the map by accident. Only the course turns it.
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('webglcontextlost', () => tellApp({type: 'graphicsLost'}));
  await map.once('style.load');
  return map;
}

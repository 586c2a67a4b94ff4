import {Map as MapLibre, setWorkerUrl} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerScript from 'maplibre-gl/dist/maplibre-gl-worker.mjs' with {type: 'text'};

setWorkerUrl(
  URL.createObjectURL(new Blob([workerScript], {type: 'text/javascript'})),
);

export const map = new MapLibre({container: 'map'});

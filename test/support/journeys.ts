import {destination} from '../../geo/sphere';
import type {LatLon} from '../../models/position';
import {START, type App} from './app';
import {gpxOf} from './generatedGpx';

export const fromStart = (eastM: number, northM: number) =>
  destination(destination(START, 0, northM), 90, eastM);

export async function chooseSetting(app: App, setting: string, label: string) {
  await app.goTo('Settings');
  await app.byRole('combobox', setting).selectOption({label});
}

/** Types a new waypoint and presses Navigate. */
export async function navigateTo(
  app: App,
  name: string,
  place: LatLon | string,
  altitudeM?: number,
) {
  await app.goTo('Waypoints');
  await app.button(/^Add( waypoint)?$/).click();
  await app.field('Name').fill(name);
  await app
    .field('Coordinate')
    .fill(
      typeof place === 'string'
        ? place
        : `${place.lat.toFixed(9)} ${place.lon.toFixed(9)}`,
    );
  await app.field(/^Altitude/).fill(String(altitudeM ?? ''));
  await app.button('Navigate').click();
}

export async function importGpx(app: App, gpx: string) {
  await app.goTo('Waypoints');
  await app.button('Import and export').click();
  await app.pickFile(
    {name: 'trip.gpx', mimeType: 'text/xml', buffer: Buffer.from(gpx)},
    () => app.sheet.getByRole('button', {name: 'Import GPX'}).click(),
  );
  await app.button('OK').click();
}

export const importWaypoints = (app: App, places: Record<string, LatLon>) =>
  importGpx(
    app,
    gpxOf(
      Object.entries(places)
        .map(
          ([name, {lat, lon}]) =>
            `<wpt lat="${lat}" lon="${lon}"><name><![CDATA[${name}]]></name></wpt>`,
        )
        .join(''),
    ),
  );

/** Imports a route and opens its summary. */
export async function importRoute(app: App, name: string, points: LatLon[]) {
  const rtepts = points
    .map(({lat, lon}) => `<rtept lat="${lat}" lon="${lon}"/>`)
    .join('');
  await importGpx(app, gpxOf(`<rte><name>${name}</name>${rtepts}</rte>`));
  await app.radio('Tracks').click();
  await app.button(new RegExp(`^${name}`)).click();
}

import type {FileContents} from '../../formats/contents';
import {createCsvWriter} from '../../formats/csv/write';
import {geoJsonWriter} from '../../formats/geojson';
import {gpxWriter} from '../../formats/gpx/write';
import {kmlWriter} from '../../formats/kml';
import type {PickedFile} from '../../services/files/exchange';
import {
  describeFailure,
  describeOutcome,
  describeRemarks,
} from '../../services/files/importWording';
import {stageImport} from '../../services/files/stageImport';
import {withPickedFile} from '../../services/files/withPickedFile';
import {
  writeLibrary,
  type LibraryPart,
} from '../../services/files/writeLibrary';
import {createDateFormatter} from '../../utils/dates';
import {withRegion} from '../../utils/languages';
import {selectTracks} from '../slices/trackSlice';
import {selectWaypoints} from '../slices/waypointSlice';
import type {AppThunk} from '../store/store';
import {runJob, shareTextFile} from './jobActions';
import {addToLibrary, requireLibrary} from './libraryActions';
import {askToChoose, showMessage} from './messageActions';

const TRACK_WRITERS = {gpx: gpxWriter, geojson: geoJsonWriter, kml: kmlWriter};

export type TrackFormat = keyof typeof TRACK_WRITERS;
export type ExportFormat = TrackFormat | 'csv';

const importPicked =
  (file: PickedFile): AppThunk<Promise<FileContents | null>> =>
  (dispatch, _getState, runtime) =>
    dispatch(
      runJob(runtime.i18n.t('import.working'), async progress => {
        let added: FileContents | null = null;
        await dispatch(
          addToLibrary(async batch => {
            added = await stageImport(runtime, file, batch, progress);
          }),
        );
        return added;
      }),
    );

const showOutcome =
  (added: FileContents): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {i18n: {t}}) => {
    const remarks = describeRemarks(added, t);
    const details = {
      id: 'details',
      label: t('import.showDetails'),
      kind: 'secondary',
    } as const;
    const answer = await dispatch(
      askToChoose({
        ...describeOutcome(added, t),
        choices: [
          {id: 'ok', label: t('common.ok')},
          ...(remarks ? [details] : []),
        ],
      }),
    );
    if (answer === details.id) {
      dispatch(showMessage({title: t('import.details'), body: remarks}));
    }
  };

/** Picks a GPX or CSV file, and gives what was added from it, or null if it was not imported. */
export const importFile =
  (): AppThunk<Promise<FileContents | null>> =>
  async (dispatch, _getState, {exchange, i18n}) => {
    if (!(await dispatch(requireLibrary()))) {
      return null;
    }
    try {
      const added = await withPickedFile(exchange, file =>
        dispatch(importPicked(file)),
      );
      if (added) {
        dispatch(showOutcome(added));
      }
      return added;
    } catch (error) {
      dispatch(showMessage(describeFailure(error, i18n.t)));
      return null;
    }
  };

const shareLibraryPart =
  (format: ExportFormat, part: LibraryPart): AppThunk<Promise<void>> =>
  (dispatch, getState, {trackStore, deviceLocale, clock, i18n}) => {
    const {waypoints, tracks} = part;
    const only =
      waypoints.length + tracks.length === 1 && (waypoints[0] ?? tracks[0]);
    const languageTag = withRegion(i18n.language, deviceLocale.languageTags());
    const {date} = createDateFormatter({
      ...getState().settings,
      dateFormat: 'YYYY-MM-DD',
      languageTag,
    });
    const writer =
      format === 'csv' ? createCsvWriter(languageTag) : TRACK_WRITERS[format];
    return dispatch(
      shareTextFile({
        name: only ? only.name : `Northing ${date(clock.nowMs())}`,
        extension: format,
        mimeType: writer.mimeType,
        fill: (write, progress) =>
          writeLibrary(
            writer,
            {...part, readPoints: trackStore.readPoints},
            write,
            progress,
          ),
      }),
    );
  };

export const exportWaypoints =
  (format: ExportFormat, ids: string[]): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      shareLibraryPart(format, {
        waypoints: selectWaypoints(getState()).filter(({id}) =>
          ids.includes(id),
        ),
        tracks: [],
      }),
    );

export const exportTrack =
  (trackId: string, format: TrackFormat): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    dispatch(
      shareLibraryPart(format, {
        waypoints: [],
        tracks: selectTracks(getState()).filter(({id}) => id === trackId),
      }),
    );

/** Every waypoint and, except in CSV, every track. */
export const exportLibrary =
  (format: ExportFormat): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (await dispatch(requireLibrary())) {
      await dispatch(
        shareLibraryPart(format, {
          waypoints: selectWaypoints(getState()),
          tracks: format === 'csv' ? [] : selectTracks(getState()),
        }),
      );
    }
  };

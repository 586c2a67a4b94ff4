import type {FileContents} from '../../formats/contents';
import type {PickedFile} from '../../services/files/exchange';
import {
  describeFailure,
  describeOutcome,
  describeRemarks,
} from '../../services/files/importWording';
import {stageImport} from '../../services/files/stageImport';
import {withPickedFile} from '../../services/files/withPickedFile';
import type {AppThunk} from '../store/store';
import {runJob} from './jobActions';
import {addToLibrary, requireLibrary} from './libraryActions';
import {askToChoose, showMessage} from './messageActions';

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

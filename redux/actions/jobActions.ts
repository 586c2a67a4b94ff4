import {nanoid} from '@reduxjs/toolkit';
import {
  removeExportFiles,
  writeExportFile,
  type WriteText,
} from '../../services/files/exportFile';
import {createPacer} from '../../services/system/pacer';
import type {Progress} from '../../services/system/progress';
import {wakeHeld, wakeReleased} from '../slices/appSlice';
import {
  jobAdvanced,
  jobClosed,
  jobOpened,
  selectIsJobOpen,
} from '../slices/jobSlice';
import type {AppThunk} from '../store/store';
import {showMessage} from './messageActions';

const REPORT_EVERY_MS = 200;

class Cancelled extends Error {}

/** Runs long work under the progress sheet. Null when the user cancels it. */
export const runJob =
  <Result>(
    title: string,
    work: (progress: Progress) => Promise<Result>,
  ): AppThunk<Promise<Result | null>> =>
  async (dispatch, getState) => {
    const id = nanoid();
    const pace = createPacer();
    let reportedMs = Date.now();
    dispatch(jobOpened({id, title}));
    // Both phones halt the work while the screen is off.
    dispatch(wakeHeld());
    try {
      return await work(async fraction => {
        await pace();
        if (!selectIsJobOpen(getState(), id)) {
          throw new Cancelled();
        }
        if (Math.abs(Date.now() - reportedMs) >= REPORT_EVERY_MS) {
          reportedMs = Date.now();
          dispatch(jobAdvanced({id, percent: Math.floor(fraction * 100)}));
        }
      });
    } catch (error) {
      if (error instanceof Cancelled) {
        return null;
      }
      throw error;
    } finally {
      dispatch(jobClosed(id));
      dispatch(wakeReleased());
    }
  };

interface TextFile {
  /** Any text: it is made safe. */
  name: string;
  extension: string;
  mimeType: string;
  fill(write: WriteText, progress: Progress): Promise<void>;
}

/** Writes a file under the progress sheet and shares it, or says that it could not. */
export const shareTextFile =
  (file: TextFile): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {fileSystem, exchange, i18n}) => {
    try {
      const path = await dispatch(
        runJob(i18n.t('export.working'), progress =>
          writeExportFile(fileSystem, file, write =>
            file.fill(write, progress),
          ),
        ),
      );
      if (path !== null) {
        await exchange.shareFile(path, file.mimeType);
      }
    } catch {
      dispatch(
        showMessage({
          title: i18n.t('export.failed'),
          body: i18n.t('export.failedHint'),
        }),
      );
    }
  };

/** If this fails, the next launch tries again. */
export const removeSharedFiles =
  (): AppThunk =>
  (_dispatch, _getState, {fileSystem}) => {
    removeExportFiles(fileSystem).catch(() => {});
  };

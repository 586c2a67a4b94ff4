import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Job {
  id: string;
  title: string;
  percent: number;
  /** From its first report on, so that quick work never flashes the sheet. */
  shown: boolean;
}

export const jobSlice = createSlice({
  name: 'jobs',
  initialState: [] as Job[],
  reducers: {
    jobOpened: (jobs, {payload}: PayloadAction<Pick<Job, 'id' | 'title'>>) => {
      jobs.push({...payload, percent: 0, shown: false});
    },
    jobAdvanced: (
      jobs,
      {payload}: PayloadAction<Pick<Job, 'id' | 'percent'>>,
    ) => {
      const job = jobs.find(({id}) => id === payload.id);
      if (job) {
        job.percent = payload.percent;
        job.shown = true;
      }
    },
    /** Closing a job that is still running cancels it. */
    jobClosed: (jobs, {payload}: PayloadAction<string>) =>
      jobs.filter(({id}) => id !== payload),
    allJobsClosed: () => [],
  },
  selectors: {
    selectShownJob: jobs => jobs.find(({shown}) => shown),
    selectIsJobOpen: (jobs, jobId: string) => jobs.some(({id}) => id === jobId),
  },
});

export const {jobOpened, jobAdvanced, jobClosed, allJobsClosed} =
  jobSlice.actions;
export const {selectShownJob, selectIsJobOpen} = jobSlice.selectors;

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface Job {
  id: string;
  title: string;
  percent: number;
}

export const jobSlice = createSlice({
  name: 'jobs',
  initialState: [] as Job[],
  reducers: {
    jobAdvanced: (jobs, {payload}: PayloadAction<Job>) => {
      const job = jobs.find(({id}) => id === payload.id);
      if (job) {
        job.percent = payload.percent;
      } else {
        jobs.push(payload);
      }
    },
    /** Closing a job that is still running cancels it. */
    jobClosed: (jobs, {payload}: PayloadAction<string>) =>
      jobs.filter(({id}) => id !== payload),
  },
  selectors: {
    selectShownJob: jobs => jobs[0],
    selectIsJobOpen: (jobs, jobId: string) => jobs.some(({id}) => id === jobId),
  },
});

export const {jobAdvanced, jobClosed} = jobSlice.actions;
export const {selectShownJob, selectIsJobOpen} = jobSlice.selectors;

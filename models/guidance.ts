export interface FollowedTrack {
  trackId: string;
  reversed: boolean;
  /** A track that is still being recorded is followed as it was at the start. */
  pointCount: number;
  /** How far along the user has come, so that a restart resumes on the same pass. */
  progressM: number | null;
}

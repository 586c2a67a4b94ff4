/** Translated texts for Android's foreground service notification. */
interface RecordingNotice {
  channelName: string;
  title: string;
  text: string;
}

/** Keeps the app and its fixes running with the screen locked. */
export interface BackgroundRecording {
  /** Call while the app is visible. False if the system refused. */
  begin(notice: RecordingNotice): Promise<boolean>;
  end(): void;
}

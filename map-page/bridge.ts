import type {MapCommand, MapEvent} from '../models/mapMessages';

declare global {
  interface Window {
    ReactNativeWebView: {postMessage(message: string): void};
  }
}

export const tellApp = (event: MapEvent) =>
  window.ReactNativeWebView.postMessage(JSON.stringify(event));

export function listenToApp(onCommand: (command: MapCommand) => void) {
  // Android dispatches on the document and iOS on the window. Capturing hears both.
  window.addEventListener(
    'message',
    ({data}: MessageEvent<string>) => onCommand(JSON.parse(data)),
    {capture: true},
  );
}

import type {Services} from '../../services/services';

const backHandlers: (() => void)[] = [];

// Escape plays Android's back button.
addEventListener(
  'keydown',
  ({key}) => key === 'Escape' && backHandlers.at(-1)?.(),
  {capture: true},
);

export const host = {
  visibility: {
    isVisible: () => !document.hidden,
    onChange(listener) {
      const report = () => listener(!document.hidden);
      document.addEventListener('visibilitychange', report);
      return () => document.removeEventListener('visibilitychange', report);
    },
  },
  backButton: {
    intercept(onBack) {
      backHandlers.push(onBack);
      return () => {
        backHandlers.splice(backHandlers.indexOf(onBack), 1);
      };
    },
  },
  clipboard: {copy: text => navigator.clipboard.writeText(text)},
  keepAwake: {
    setAwake: awake => document.body.toggleAttribute('data-awake', awake),
  },
  vibration: {vibrate: () => navigator.vibrate(400)},
  deviceLocale: {
    languageTags: () => [...navigator.languages],
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions()
        .hour12,
  },
  clock: {nowMs: () => Date.now()},
} satisfies Partial<Services>;

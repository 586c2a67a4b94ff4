import {createNanoEvents, type Unsubscribe} from 'nanoevents';

export interface Observable<State> {
  get(): State;
  set(changes: Partial<State>): void;
  onChange(listener: (now: State, before: State) => void): Unsubscribe;
}

export function observable<State>(initial: State): Observable<State> {
  const events = createNanoEvents<{change(now: State, before: State): void}>();
  let state = initial;
  return {
    get: () => state,
    set(changes) {
      const before = state;
      state = {...state, ...changes};
      events.emit('change', state, before);
    },
    onChange: listener => events.on('change', listener),
  };
}

/** Outlives a reload, as the world outlives a restart of the app. */
export function remembered<State>(name: string, initial: State) {
  const key = `world.${name}`;
  const state = observable<State>({
    ...initial,
    ...JSON.parse(localStorage.getItem(key) ?? '{}'),
  });
  state.onChange(now => localStorage.setItem(key, JSON.stringify(now)));
  return state;
}

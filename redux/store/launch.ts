import {createRuntime} from '../../services/runtime';
import type {Services} from '../../services/services';
import {startApp} from '../actions/appActions';
import {createStore} from './store';

/** Starts the app outside React, so that a recording outlives the screens. */
export function launch(services: Services) {
  const runtime = createRuntime(services);
  const store = createStore(runtime);
  return {runtime, store, started: store.dispatch(startApp())};
}

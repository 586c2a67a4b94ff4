import type {Runtime} from '../services/runtime';
import {createRequiredContext} from './requiredContext';

export const [RuntimeContext, useRuntime] =
  createRequiredContext<Runtime>('The runtime');

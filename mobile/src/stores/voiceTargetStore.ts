import { createStore } from 'zustand/vanilla';
import type { JobForm } from '../forms/jobForm';

/** The form of the editor that opened voice entry. A route's parameters can hold only strings. */
export const voiceTargetStore = createStore<{ form?: JobForm }>(() => ({}));

import type { Listener } from '../store/store';

/** Everything outside the app that follows the store. */
export const listeners: Listener[] = [];

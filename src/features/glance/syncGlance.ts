import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { cameToFront, committed, loaded, timePassed } from '../../store/events';
import type { Listener, Thunk } from '../../store/store';
import { applyTicks } from './applyTicks';
import { selectSnapshot } from './snapshot';

/** Keeps the widgets and the watch in line with the store, and counts the ticks made on them. */
export const syncGlance: Listener = (startListening) => {
  const mutex = new Mutex();
  let publishedJson: string | undefined;

  /** Never rejects: ticks stay pending, and the next minute tries again. */
  function inTurn(work: Thunk): Thunk {
    return (dispatch) => mutex.runExclusive(() => dispatch(work)).catch(() => undefined);
  }

  const publish: Thunk = async (_, getState, { glance }) => {
    const snapshot = selectSnapshot(getState());
    const json = JSON.stringify(snapshot);
    if (json === publishedJson) return;
    // If publishing stops halfway, there is no knowing which snapshot is out there.
    publishedJson = undefined;
    await glance.publish(snapshot);
    publishedJson = json;
  };

  const collectTicks: Thunk = async (dispatch, _, { glance }) => {
    const ticks = await glance.pendingTicks();
    if (ticks.length === 0) return;
    await dispatch(applyTicks(ticks));
    // Until the new snapshot is out, only the pending tick keeps its task off the widget.
    await dispatch(publish);
    await glance.settle(ticks);
  };

  startListening({
    actionCreator: cameToFront,
    effect(_, { dispatch, extra }) {
      // The watch gives no receipt for a snapshot, so each return sends it again.
      publishedJson = undefined;
      extra.glance.onTick(() => dispatch(inTurn(collectTicks)));
    },
  });

  startListening({
    matcher: isAnyOf(cameToFront, loaded, timePassed),
    effect: (_, { dispatch }) => dispatch(inTurn(collectTicks)),
  });

  startListening({
    matcher: isAnyOf(cameToFront, loaded, timePassed, committed),
    async effect(_, { dispatch, cancelActiveListeners, delay }) {
      // The screen draws a change first.
      cancelActiveListeners();
      await delay(0);
      await dispatch(inTurn(publish));
    },
  });
};

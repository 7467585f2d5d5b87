import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { createDatabase, type Database } from '../db/database';
import type { Services } from '../services/services';
import { reducer } from './reducer';

/** What every thunk and listener is handed. */
export type Environment = Services & { db: Database };

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Environment, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Promise<Result>, State, Environment, UnknownAction>;

/** What to tell the user about a change, and how to take it back. */
export type Outcome = { message: string; undo?: Command };

/** Something the user asked for. It rejects if it could not be saved. */
export type Command = Thunk<Outcome | undefined> | Thunk;

/** Keeps something outside the app, such as alerts, in line with the store. */
export type Listener = (startListening: TypedStartListening<State, Dispatch, Environment>) => void;

export function createStore(services: Services, listeners: Listener[]) {
  const db = createDatabase(services.openDatabase, services.reportError);
  const environment: Environment = { ...services, db };
  const listening = createListenerMiddleware<State, Dispatch, Environment>({ extra: environment });
  for (const listener of listeners) listener(listening.startListening);

  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: environment },
        // Both checks walk every task on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listening.middleware),
  });
}

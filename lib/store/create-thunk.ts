import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { throwIfAborted } from '@/lib/core/errors';

import type { RootState } from './root-reducer';
import type { Runtime } from './runtime';

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Runtime,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;

export interface ThunkContext extends Omit<Runtime, 'writeLock'> {
  dispatch: AppDispatch;
  getState(): RootState;
  /** Every write to storage or to the notifier goes through here, one at a time. Not re-entrant. */
  runWrite<Result>(write: () => Promise<Result>): Promise<Result>;
}

type ThunkBody<Args extends unknown[], Result> = (
  context: ThunkContext,
  ...args: Args
) => Promise<Result>;

/**
 * Binds a thunk to the data scope in which it starts. Once all data is deleted, its `dispatch` and
 * `runWrite` throw the code `cancelled`, so work that was in flight cannot write afterwards.
 */
export function createThunk<Args extends unknown[], Result>(body: ThunkBody<Args, Result>) {
  return (...args: Args): AppThunk<Result> =>
    (dispatch, getState, { writeLock, ...runtime }) => {
      const { signal } = runtime.scope.abortController;
      const context: ThunkContext = {
        ...runtime,
        getState,
        dispatch: (action: Parameters<AppDispatch>[0]) => {
          throwIfAborted(signal);
          return dispatch(action);
        },
        runWrite: (write) =>
          writeLock.runExclusive(() => {
            throwIfAborted(signal);
            return write();
          }),
      };
      return body(context, ...args);
    };
}

/** Like `createThunk`, but a call made while another is in flight shares that call's result. */
export function createSingleFlightThunk<Args extends unknown[], Result>(
  body: ThunkBody<Args, Result>,
) {
  const taskKey = Symbol();
  return createThunk((context, ...args: Args) => {
    const { inFlightTasks } = context.scope;
    if (!inFlightTasks.has(taskKey)) {
      const task = body(context, ...args).finally(() => inFlightTasks.delete(taskKey));
      inFlightTasks.set(taskKey, task);
    }
    return inFlightTasks.get(taskKey) as Promise<Result>;
  });
}

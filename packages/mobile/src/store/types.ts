// The types that slices, thunks and listeners share.

import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Device } from '../device';
import type { Services } from '../services';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

interface ThunkContext {
  device: Device;
  services: Services;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export interface ListenerContext extends ThunkContext {
  store: AppStore;
}

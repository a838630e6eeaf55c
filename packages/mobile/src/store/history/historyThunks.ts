// The user's changes to History. Each says so if it could not be saved.

import { showError } from '../notices/noticesSlice';
import type { AppThunk } from '../types';

export const deleteSession =
  (sessionId: string): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { services }) =>
    services.history.deletes
      .deleteSession(sessionId)
      .catch(() => dispatch(showError('The session could not be deleted.')));

export const undoLastDelete =
  (): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { services }) =>
    services.history.deletes
      .undoLastDelete()
      .catch(() => dispatch(showError('The session could not be restored.')));

export const deleteProject =
  (project: string): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { services }) =>
    services.history.archive
      .deleteProject(project)
      .catch(() => dispatch(showError('The project could not be deleted.')));

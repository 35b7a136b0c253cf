import { documentLoaded } from '../reducers/app';
import { runRecorded } from '../reducers/history';
import { loadDocument, saveTo } from './storage';

/** Adds a run to History, first reading History again if that failed before. Do not make a result wait for it. */
export const recordRun = run => async dispatch => {
    await dispatch(loadDocument('history'));
    await dispatch(saveTo('history', runRecorded(run)));
};

/** Erases every run, with all that was set aside from History. It also works on a History that cannot be read. */
export const clearHistory =
    () =>
    (dispatch, getState, { tasks }) => {
        const file = tasks.documentFiles.history;
        return file.queue(async () => {
            await file.erase();
            dispatch(documentLoaded({ name: 'history', content: { history: [] }, damage: [] }));
        });
    };

/** Resolves with whether storage holds runs that History does not list, because they are set aside or unreadable. */
export const hasUnlistedRuns =
    () =>
    async (dispatch, getState, { tasks }) => {
        const file = tasks.documentFiles.history;
        const setAside = await file.queue(file.listSetAside);
        return setAside.length > 0 || getState().app.documents.history.status !== 'ready';
    };

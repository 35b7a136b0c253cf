import { Failure } from '~/dns/failure';

import { documentAccepted } from '../reducers/app';
import { reconcile } from './protection';
import { loadDocument, saveTo } from './storage';
import { synchronize } from './sync';

/** The phone and the cloud get nothing while the stored data cannot be used, so both are brought up to date afterwards. */
const resume = () => dispatch => {
    dispatch(synchronize());
    return dispatch(reconcile({ quietly: true }));
};

/** @param {'data' | 'history'} name */
export const retryLoad = name => async (dispatch, getState) => {
    await dispatch(loadDocument(name));
    if (getState().app.documents[name].status === 'unreadable') throw new Failure('storage', 'It still cannot be read.');
    await dispatch(resume());
};

/**
 * Takes what the store holds as the user's own, and stores it: a repair that they have seen, or defaults in place of a
 * document that they have given up on.
 *
 * @param {'data' | 'history'} name
 */
export const acceptDocument = name => async dispatch => {
    await dispatch(saveTo(name, documentAccepted(name)));
    await dispatch(resume());
};

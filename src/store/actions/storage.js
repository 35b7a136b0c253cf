import { Failure } from '~/dns/failure';

import reducer from '../reducers';
import { documentLoaded, documentLocked } from '../reducers/app';
import { isUsable } from '../storage/damage';
import { parseDocument, serializeDocument } from '../storage/documents';

const NOT_SAVED = 'Not saved: Sotto could not read all of its stored data. Answer the notice on Home first.';

const statusOf = (state, name) => state.app.documents[name].status;

/** Reads a document into the store, unless it is there already. Call it inside the document's queue. */
const open =
    name =>
    async (dispatch, getState, { log, random, tasks }) => {
        if (statusOf(getState(), name) === 'ready') return;
        const file = tasks.documentFiles[name];

        let text;
        try {
            text = await file.read();
        } catch (error) {
            log.error(`The stored ${name} could not be read`, error);
            dispatch(documentLocked({ name, status: 'unreadable' }));
            return;
        }

        const parsed = text === null ? { content: {}, damage: [], setAside: null } : parseDocument(name, text, random.uuid);
        if (!parsed) {
            log.info(`The stored ${name} is from a newer release`);
            dispatch(documentLocked({ name, status: 'newer' }));
            return;
        }

        const { content, damage, setAside } = parsed;
        dispatch(documentLoaded({ name, content, damage }));
        if (setAside === null) return;
        log.info(`The stored ${name} is damaged: ${[...new Set(damage.map(({ kind }) => kind))].join(', ')}`);
        file.setAside(setAside);
        // Nothing waits for the repair to be written. If it is not, the next save writes it or the next launch repeats it.
        file.queue(() => file.write(serializeDocument(name, getState()))).catch(error =>
            log.error(`The mended ${name} could not be written`, error),
        );
    };

/** @param {'data' | 'history'} name */
export const loadDocument =
    name =>
    async (dispatch, getState, { tasks }) => {
        if (statusOf(getState(), name) !== 'ready') await tasks.documentFiles[name].queue(() => dispatch(open(name)));
    };

/** Reads each document that the store lacks, so calling it again retries a failed read. It does not wait for History. */
export const load = () => async dispatch => {
    await dispatch(loadDocument('data'));
    dispatch(loadDocument('history'));
};

/**
 * The only way to change a document: writes the state that a change leads to, and then dispatches it. `change` is an
 * action, a list of actions, or a function that returns either. Saves run one at a time and after loading, so the function
 * gets the state that its result will apply to.
 *
 * @param {'data' | 'history'} name
 * @throws {Failure} If the write fails, in which case nothing has changed.
 */
export const saveTo =
    (name, change) =>
    (dispatch, getState, { tasks }) =>
        tasks.documentFiles[name].queue(async () => {
            if (statusOf(getState(), name) === 'loading') await dispatch(open(name));

            const actions = [typeof change === 'function' ? change(getState()) : change].flat();
            if (actions.length === 0) return;
            const after = actions.reduce(reducer, getState());
            if (!isUsable(after.app.documents[name])) throw new Failure('storage', NOT_SAVED);

            await tasks.documentFiles[name].write(serializeDocument(name, after));
            actions.forEach(action => dispatch(action));
        });

/** Saves a change to the settings, the custom resolvers or their sync records. */
export const save = change => saveTo('data', change);

import { Failure } from '~/dns/failure';

import { DOCUMENTS, readDocument, writeDocument } from '../documents';
import reducer from '../reducers';
import { storageLoaded } from '../reducers/app';

async function open(storage, document) {
    try {
        const text = await storage.getItem(document.key);
        if (text === null) return {};
        const { slices, fault } = readDocument(document, text);
        if (!fault) return { slices };
        if (fault === 'newer') return { trouble: 'locked' };
        await storage.setItem(`${document.key}/set-aside/${Date.now()}`, text);
        return { trouble: 'set_aside' };
    } catch {
        return { trouble: 'locked' };
    }
}

export const load =
    () =>
    (dispatch, getState, { storage, tasks }) =>
        tasks.storageTurn(async () => {
            const loaded = { data: {}, troubles: {} };
            await Promise.all(
                DOCUMENTS.map(async document => {
                    const { slices, trouble } = await open(storage, document);
                    Object.assign(loaded.data, slices);
                    if (trouble) loaded.troubles[document.name] = trouble;
                }),
            );
            dispatch(storageLoaded(loaded));
        });

/**
 * The only way to change what is stored: writes the state that the action leads to, and dispatches it once that is safe.
 * Saves run one at a time and after loading, so a `change` that is a function gets the state that it will apply to.
 *
 * @throws {Failure} If the write fails, in which case nothing has changed.
 */
export const save =
    change =>
    (dispatch, getState, { storage, tasks }) =>
        tasks.storageTurn(async () => {
            const before = getState();
            const action = typeof change === 'function' ? change(before) : change;
            const after = reducer(before, action);

            for (const document of DOCUMENTS) {
                const trouble = before.app.troubles[document.name];
                const dismissed = trouble !== after.app.troubles[document.name];
                if (!dismissed && document.slices.every(name => before[name] === after[name])) continue;
                if (trouble === 'locked') {
                    throw new Failure(
                        'storage',
                        'Not saved: Sotto could not open its stored data, and will not write over it.',
                    );
                }
                await storage.setItem(document.key, writeDocument(document, after)).catch(() => {
                    throw new Failure('storage');
                });
            }
            dispatch(action);
        });

import { configureStore } from '@reduxjs/toolkit';

import { createLog } from '~/global/log';

import reducer from './reducers';
import { createTasks } from './tasks';

/** Logs the error of every thunk that rejects. It waits a moment, so that a caller can log it first in better words. */
const logRejections = log => () => next => action => {
    const result = next(action);
    if (result instanceof Promise) result.catch(error => setTimeout(() => log.error('An action failed', error)));
    return result;
};

/** @param {import('~/services/device').Services} services */
export function createStore(services) {
    const log = createLog(services.logFile);
    const extraArgument = { ...services, log, tasks: createTasks({ ...services, log }) };
    return configureStore({
        reducer,
        // Both checks walk the whole state on every action, which a full History makes slow. Immer freezes it anyway.
        middleware: defaults =>
            defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).prepend(
                logRejections(log),
            ),
    });
}

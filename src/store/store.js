import { configureStore } from '@reduxjs/toolkit';

import reducer from './reducers';
import { createTasks } from './tasks';

/** @param {import('~/services/device').Services} services */
export function createStore(services) {
    const extraArgument = { ...services, tasks: createTasks(services) };
    return configureStore({
        reducer,
        // Both checks walk the whole state on every action, which a full History makes slow. Immer freezes it anyway.
        middleware: defaults => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
    });
}

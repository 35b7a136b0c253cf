import { lookupNames } from '~/dns/status/check';

import { createQueue } from './queue';
import { createDocumentFile } from './storage/documentFile';

/** Returns a function that aborts the controller it last gave out, and gives out a new one. */
function createRelay() {
    let current;
    return () => {
        current?.abort();
        current = new AbortController();
        return current;
    };
}

/** What one store's thunks share besides its state: the work under way. */
export function createTasks({ log, random, storage }) {
    return {
        documentFiles: {
            data: createDocumentFile('sotto/data', { storage, log }),
            history: createDocumentFile('sotto/history', { storage, log }),
        },
        syncQueue: createQueue(),
        syncRequests: 0,
        wishTurn: createQueue(),
        switchTurn: createQueue(),
        nextChange: createRelay(),
        nextCheck: createRelay(),
        lookupNames: lookupNames(random.bytes(1)[0]),
        checking: null,
        publishedPlan: null,
        lookupClient: null,
    };
}

import { createLookupEvidence } from './lookupEvidence';
import { createQueue } from './queue';
import { createDocumentFile } from './storage/documentFile';

/** Returns a function that aborts the controller it last gave out, and gives out a new one. */
function createLatestOnly() {
    let current;
    return () => {
        current?.abort();
        current = new AbortController();
        return current;
    };
}

/** What one store's thunks share besides its state: the work under way. */
export function createTasks({ storage, log }) {
    return {
        documentFiles: {
            data: createDocumentFile('sotto/data', { storage, log }),
            history: createDocumentFile('sotto/history', { storage, log }),
        },
        syncQueue: createQueue(),
        syncRequests: 0,
        latestCheck: createLatestOnly(),
        latestNetworkEvent: createLatestOnly(),
        checking: null,
        changeCount: 0,
        sentConfig: null,
        checkedBasis: null,
        loggedCause: null,
        lookupEvidence: createLookupEvidence(storage, log),
        lookupClient: null,
    };
}

import { createLookupEvidence } from './lookupEvidence';
import { createQueue } from './queue';
import { createDocumentFile } from './storage/documentFile';

/** One task at a time: starting another aborts the last. `start` returns the new task's AbortController. */
function createLatestOnly() {
    let current;
    return {
        start() {
            current?.abort();
            current = new AbortController();
            return current;
        },
        abort: () => current?.abort(),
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
        eventCheckTimes: [],
        checking: null,
        changeCount: 0,
        sentConfig: null,
        checkedBasis: null,
        lastCause: null,
        lookupEvidence: createLookupEvidence(storage, log),
        lookupClient: null,
    };
}

import { lookupNames } from '~/dns/status/check';

/** Returns a function that runs its jobs one at a time, in the order given. A job's failure reaches only its own caller. */
function createQueue() {
    let tail = Promise.resolve();
    return job => {
        const result = tail.then(job);
        tail = result.catch(() => {});
        return result;
    };
}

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
export function createTasks({ random }) {
    return {
        storageTurn: createQueue(),
        syncTurn: createQueue(),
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

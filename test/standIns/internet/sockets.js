import { Failure } from '~/dns/failure';

/** Keeps time for the transport's calls, and count of the sockets that they hold. */
export function createSockets(latency) {
    const open = new Set();

    /**
     * Runs one call within its limits. `work` gets `travel(link, roundTrips)`, which takes as long as the link does and
     * fails as it does. A call that has ended leaves no timer behind.
     */
    async function call({ timeoutMs, signal }, work) {
        if (signal?.aborted) throw new Failure('cancelled');
        const timers = [];
        const after = ms => new Promise(resolve => timers.push(setTimeout(resolve, ms)));

        async function travel({ errorCode, roundTripMs }, roundTrips = 1) {
            if (errorCode === 'timeout' || !open.has(timers)) await new Promise(() => {});
            if (latency > 0) await after(roundTripMs * (errorCode ? 1 : roundTrips) * latency);
            if (errorCode) throw new Failure(errorCode);
        }

        let cancel;
        const stopped = new Promise((_, reject) => {
            after(timeoutMs).then(() => reject(new Failure('timeout')));
            cancel = () => reject(new Failure('cancelled'));
        });
        signal?.addEventListener('abort', cancel);
        open.add(timers);
        try {
            return await Promise.race([stopped, work(travel)]);
        } finally {
            open.delete(timers);
            timers.forEach(timer => clearTimeout(timer));
            signal?.removeEventListener('abort', cancel);
        }
    }

    /**
     * @param {() => import('./route').Link} link Asked anew for each read, since the network may have changed.
     * @param {(bytes: Uint8Array) => (Uint8Array | null)[]} server Gives the pieces that it sends back; null hangs up.
     * @returns {import('~/services/transport').Stream}
     */
    function openStream(link, server) {
        const inFlight = [];
        const arrived = [];
        let wake = () => {};

        function close() {
            open.delete(close);
            wake();
        }

        function demandOpen() {
            if (!open.has(close)) throw new Failure('refused');
        }

        const use = (limits, work) =>
            call(limits, work).catch(error => {
                close();
                throw error;
            });

        async function send(bytes) {
            demandOpen();
            inFlight.push(...server(bytes));
            wake();
        }

        async function receive(travel) {
            while (open.has(close) && arrived.length === 0) {
                if (inFlight.length === 0) await new Promise(resolve => (wake = resolve));
                else await travel(link()).then(() => arrived.push(...inFlight.splice(0)));
            }
            demandOpen();
            return arrived[0] === null ? null : arrived.shift();
        }

        open.add(close);
        return { write: (bytes, limits) => use(limits, () => send(bytes)), read: limits => use(limits, receive), close };
    }

    return { call, openStream, count: () => open.size };
}

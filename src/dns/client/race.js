import { withDeadline } from '../deadline';
import { isBadReply } from './reply';

// RFC 8305's delay between connection attempts.
const STAGGER_MS = 250;

/** IPv4 and IPv6 by turns, so that a family that is dead on this network costs one delay and not one an address. */
function alternateFamilies(addresses) {
    const ipv4 = addresses.filter(address => !address.includes(':'));
    const ipv6 = addresses.filter(address => address.includes(':'));
    return addresses.flatMap((_, index) => [ipv4[index], ipv6[index]]).filter(Boolean);
}

/** Starts each of `count` attempts when the one before has failed or had its head start. Rejects once all have failed. */
function stagger(count, start, limits) {
    return new Promise((resolve, reject) => {
        let started = 0;
        let failed = 0;
        let timer;
        function startNext() {
            clearTimeout(timer);
            if (limits.signal.aborted || started === count) return;
            timer = setTimeout(startNext, STAGGER_MS);
            start(started++, limits).then(resolve, error => (++failed === count ? reject(error) : startNext()));
        }
        limits.signal.addEventListener('abort', () => clearTimeout(timer), { once: true });
        startNext();
    });
}

/**
 * The attempt that got furthest says most. If none reached a server, the first speaks for all: an IPv6 address on an IPv4
 * network is refused or silent whatever the state of the server.
 */
const mostTelling = failures => failures.find(isBadReply) ?? failures.find(each => each?.code === 'tls') ?? failures[0];

/**
 * Races `attempt` over one server's addresses, so that a dead one does not use up the time. The first to resolve wins and
 * the rest are aborted. With no addresses there is one attempt, whose address is undefined.
 *
 * @template T
 * @param {string[]} addresses
 * @param {import('~/services/transport').Limits} limits
 * @param {(address: string | undefined, limits: import('~/services/transport').Limits) => Promise<T>} attempt
 * @param {(result: T) => void} [discard] Frees a result that came too late to win.
 * @returns {Promise<T>}
 */
export async function firstToAnswer(addresses, limits, attempt, discard) {
    const targets = addresses.length > 0 ? alternateFamilies(addresses) : [undefined];
    const attempts = [];
    const failures = [];
    let winner;

    function start(index, shared) {
        const result = attempt(targets[index], shared);
        attempts.push(result.catch(error => void (failures[index] = error)));
        return result;
    }

    try {
        winner = await withDeadline(limits, shared => stagger(targets.length, start, shared));
        return winner;
    } catch (error) {
        if (error.code === 'cancelled') throw error;
        // Attempts that were still under way at the deadline have been cancelled by it.
        const cause = mostTelling(failures);
        throw cause && cause.code !== 'cancelled' ? cause : error;
    } finally {
        attempts.forEach(each => each.then(result => result && result !== winner && discard?.(result)));
    }
}

import { Failure } from '~/dns/failure';

import { freePorts, LOOPBACK } from './loopback';
import { openRelay } from './relay';

/**
 * @typedef {object} Contact One connection, or one datagram and its reply, as an eavesdropper sees it.
 * @property {'app' | 'system' | 'kdig'} by
 * @property {string} host The name or address that was dialled.
 * @property {number} port
 * @property {boolean} udp
 * @property {{ direction: 'up' | 'down', bytes: Buffer }[]} chunks
 */

/** As a route's target: a port on which nothing listens. */
export const CLOSED = 'closed';

/**
 * The network between the phone and the lab's servers. Hosts and addresses are only labels here: each stands for a
 * loopback relay, which records what it carries.
 */
export function createNetwork(relayTo = openRelay) {
    const routes = new Map();
    const relays = new Map();
    /** @type {Contact[]} */
    const contacts = [];

    const tap = peer => () => {
        const chunks = [];
        contacts.push({ ...peer, chunks });
        return (direction, bytes) => chunks.push({ direction, bytes });
    };

    return {
        contacts,

        /** The contacts in which `text` can be read. In a DNS message, that means one label of a name. */
        revealing: text => contacts.filter(({ chunks }) => Buffer.concat(chunks.map(({ bytes }) => bytes)).includes(text)),

        forget: () => void contacts.splice(0),

        /** From now on, whoever dials `port` at one of these names or addresses reaches the loopback port `target`. */
        route: (hosts, port, target) => hosts.forEach(host => routes.set(`${host} ${port}`, target)),

        /** The loopback port to dial in place of a host and port. Whatever has no route is refused, and still recorded. */
        async portFor({ by, host, port, udp = false }) {
            const peer = { by, host, port, udp };
            const target = routes.get(`${host} ${port}`);
            if (typeof target !== 'number') contacts.push({ ...peer, chunks: [] });
            if (!target) throw new Failure('refused');
            if (target === CLOSED) return (await freePorts(1))[0];

            const key = JSON.stringify([peer, target]);
            if (!relays.has(key)) relays.set(key, relayTo({ udp, target, tap: tap(peer) }));
            return (await relays.get(key)).port;
        },

        /** Where one of the app's TCP connections really goes. */
        async addressFor({ host, port }) {
            return { host: LOOPBACK, port: await this.portFor({ by: 'app', host, port }) };
        },

        close: () => Promise.all([...relays.values()].map(async relay => (await relay).close())),
    };
}

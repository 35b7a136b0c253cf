import { setTimeout as sleep } from 'node:timers/promises';

import { createPhone } from '../../standIns/phone';

/**
 * A stand-in phone whose traffic is real: the app's goes through Node's sockets, and what the OS is told goes to stubby.
 * stubby has no DoH, so this phone can apply only DoT.
 *
 * @param {'iphone' | 'android'} kind
 */
export function createLabPhone(lab, kind) {
    const phone = createPhone({ kind, latency: 0 });
    const os = phone.services.dnsApplier;

    const reachingStubby =
        change =>
        async (...args) => {
            await change(...args);
            while (!(await os.status()).settled) await sleep(1);
            await lab.system.use(phone.resolverInUse());
        };

    const dnsApplier = {
        ...os,
        apply: reachingStubby(os.apply),
        remove: reachingStubby(os.remove),
        status: async () => ({ ...(await os.status()), protocols: ['dot'] }),
    };
    const transport = lab.createTransport({ dialsHttps: kind === 'android' });
    return { ...phone, services: { ...phone.services, dnsApplier, transport } };
}

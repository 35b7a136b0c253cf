import { setTimeout as sleep } from 'node:timers/promises';

import { createQueue } from '~/store/queue';

import { createPhone } from '../../standIns/phone';

/**
 * A stand-in phone whose traffic is real: the app's goes through Node's sockets, and what the OS is told goes to the lab's
 * system resolver. stubby has no DoH, so by default this phone can apply only DoT.
 *
 * @param {'iphone' | 'android'} kind
 */
export function createLabPhone(lab, kind, protocols = ['dot']) {
    const phone = createPhone({ kind, latency: 0 });
    const os = phone.services.dnsApplier;
    const enqueue = createQueue();

    async function readStatus() {
        const status = await os.status();
        return { ...status, capabilities: { ...status.capabilities, protocols } };
    }

    async function applyToLab(change) {
        await change();
        while (!(await os.status()).settled) await sleep(1);
        const connectRule = phone.device.profile?.rules.find(({ action }) => action === 'connect');
        await lab.system.use(phone.resolverInUse(), connectRule?.exceptions);
        return readStatus();
    }

    const dnsApplier = {
        ...os,
        apply: (...args) => enqueue(() => applyToLab(() => os.apply(...args))),
        remove: () => enqueue(() => applyToLab(os.remove)),
        status: () => enqueue(readStatus),
    };
    const transport = lab.createTransport({ dialsHttps: kind === 'android' });
    return { ...phone, services: { ...phone.services, dnsApplier, transport } };
}

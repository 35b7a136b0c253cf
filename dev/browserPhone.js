import { createCloud } from '../test/standIns/cloud';
import { NETWORKS } from '../test/standIns/internet';
import { createPhone } from '../test/standIns/phone';
import { upgradeMemory } from './upgradeMemory';

/** What the query string may set. The first of each is the default. */
const OPTIONS = {
    phone: ['iphone', 'android'],
    permission: ['granted', 'missing'],
    location: ['granted', 'denied', 'undetermined'],
    network: Object.keys(NETWORKS),
};

/**
 * A stand-in phone whose memory lives in localStorage, so that reloading the page is relaunching the app. Each `phone` and
 * `device` in the query string is a phone of its own.
 */
export function openBrowserPhone(query) {
    const chosen = Object.entries(OPTIONS).map(([name, values]) => [
        name,
        values.find(value => value === query.get(name)) ?? values[0],
    ]);
    const { phone: kind, ...start } = Object.fromEntries(chosen);
    const key = `sotto-preview/${kind}/${query.get('device') ?? 'a'}`;

    const memory = upgradeMemory(kind, JSON.parse(localStorage.getItem(key)) ?? {});
    const isNew = !memory.storage;
    // A new query string sets the scene. A reload keeps what the panel has changed since.
    if (memory.query !== query.toString()) Object.assign(memory, start, { query: query.toString() });

    // The iPhones in all tabs share one iCloud account. Each Android has a backup of its own, which outlasts erasing it.
    const cloud = createCloud({ shelf: localStorage, account: kind === 'iphone' ? 'family' : key });
    addEventListener('storage', event => cloud.shelfChanged(event.key));

    const traffic = [];
    const phone = createPhone({ kind, memory, cloud, onTraffic: contact => traffic.push(contact) });
    phone.device.localTime = true;
    const stopSaving = phone.onChange(() => localStorage.setItem(key, JSON.stringify(memory)));

    function erase() {
        stopSaving();
        localStorage.removeItem(key);
        location.reload();
    }

    /** A phone does this with the link sotto://home. A browser has no such link, so the app is started afresh. */
    function openHome() {
        phone.closeApp();
        phone.foreground();
    }

    return { ...phone, isNew, traffic, erase, openHome };
}

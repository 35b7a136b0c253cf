const WRAPPED = ['dnsApplier', 'sharedContainer', 'networkMonitor', 'storage'];

const forever = () => new Promise(() => {});

/**
 * One run of the app's process on a phone. `faults` maps the name of a call, such as 'apply', to what happens the next time
 * it is made: 'fail', 'kill' (the process dies just before it), or a delay in milliseconds.
 */
export function unreliable(phone, faults = new Map()) {
    let alive = true;

    const wrap =
        (name, call) =>
        async (...args) => {
            const fault = alive && faults.get(name);
            if (fault) faults.delete(name);
            if (fault === 'fail') throw Object.assign(new Error(`${name} failed`), { code: 'ERR_NATIVE' });
            if (fault === 'kill') alive = false;
            if (fault > 0) await new Promise(resolve => setTimeout(resolve, fault));
            const result = await (alive ? call(...args) : forever());
            return alive ? result : forever();
        };

    const services = { ...phone.services };
    for (const service of WRAPPED) {
        const calls = Object.entries(services[service]);
        services[service] = Object.fromEntries(
            calls.map(([name, call]) => [name, name === 'onChange' ? call : wrap(name, call)]),
        );
    }
    return { services, faults, kill: () => void (alive = false) };
}

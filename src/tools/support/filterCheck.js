import { queryOnce } from '~/dns/client';
import { providerOf } from '~/dns/providers';

import { isBlocked } from '../blocking';
import { isExcepted } from '../sources';
import { addressesIn } from './dns';
import { attempt } from './failures';

/** A harmless name that a preset's filter blocks, or undefined for any other resolver. */
export const filterTestName = resolver =>
    resolver.isPreset ? providerOf(resolver.serverName).filterTestNames?.[resolver.filtering] : undefined;

/**
 * Looks the selected preset's test name up through the system, and asks the preset directly as a control.
 *
 * @returns {Promise<{ outcome: 'pass' | 'warn' | 'fail' | 'skipped', detail: string }>}
 */
export async function checkFilter(context) {
    const { transport, resolver, endpoint, timeLeft } = context;
    const name = filterTestName(resolver);
    if (isExcepted(context, name)) {
        return { outcome: 'skipped', detail: `An exception in Rules keeps the test name ${name} from the filter.` };
    }

    const [{ value: direct }, { value: system }] = await Promise.all([
        attempt(queryOnce(transport, endpoint, name, 'A', timeLeft())),
        attempt(transport.lookup({ name, type: 'A', ...timeLeft() })),
    ]);
    if (!direct || !system) return { outcome: 'warn', detail: `The lookup of the test name ${name} got no answer.` };
    if (!isBlocked(direct, resolver)) {
        return { outcome: 'warn', detail: `${resolver.name} itself lets the test name ${name} through.` };
    }

    // The system passes on a block that has no address, such as Quad9's, as an empty answer.
    const bothEmpty = addressesIn(direct).length === 0 && addressesIn(system).length === 0;
    if (bothEmpty || isBlocked(system, resolver)) {
        return { outcome: 'pass', detail: `The test name ${name} is blocked on this phone.` };
    }
    if (system.transport === 'cached') {
        return { outcome: 'warn', detail: `This phone has an earlier answer for ${name} in its cache. Try again later.` };
    }
    return { outcome: 'fail', detail: `${resolver.name} blocks the test name ${name}, but this phone found it.` };
}

import { dequal } from 'dequal';

import { withDeadline } from '~/dns/deadline';
import { Failure } from '~/dns/failure';
import { wishedConfig } from '~/dns/status/verdict';

import { osRead } from '../reducers/protection';
import { selectPlan, selectStatusInputs } from '../selectors';

const OS_TIMEOUT_MS = 10_000;
const READ_BACK_EVERY_MS = 250;

/** Makes a call to the phone. One that fails or hangs becomes a Failure with this code, so it cannot block the next. */
export const callPhone = (code, call) =>
    withDeadline({ timeoutMs: OS_TIMEOUT_MS }, call).catch(() => {
        throw new Failure(code);
    });

/** The wish is read last, so that what an action has just applied is never set against the wish from before it. */
export const readPhone = ({ sharedContainer, dnsApplier, networkMonitor }) =>
    callPhone('unconfirmed', async () => {
        const [os, network] = await Promise.all([dnsApplier.status(), networkMonitor.current()]);
        return { os, network, wish: await sharedContainer.readWish() };
    });

/** Reads what the OS holds now, and resolves with the situation. */
export const readBack =
    () =>
    async (dispatch, getState, { dnsApplier }) => {
        dispatch(osRead(await callPhone('unconfirmed', () => dnsApplier.status())));
        return selectStatusInputs(getState());
    };

/** Reads back as soon as the OS announces a change, or after a moment if it does not. Rejects once the signal aborts. */
export const readBackOnChange =
    signal =>
    async (dispatch, getState, { dnsApplier, tasks }) => {
        const announced = limits =>
            new Promise(resolve => limits.signal.addEventListener('abort', dnsApplier.onChange(resolve)));
        await withDeadline({ timeoutMs: READ_BACK_EVERY_MS, signal }, announced).catch(failure => {
            if (signal.aborted) throw failure;
        });
        return tasks.switchTurn(() => dispatch(readBack()));
    };

export const writePlan =
    () =>
    async (dispatch, getState, { sharedContainer, tasks }) => {
        const plan = selectPlan(getState());
        if (dequal(plan, tasks.publishedPlan)) return;
        tasks.publishedPlan = null;
        await callPhone('storage', () => sharedContainer.writePlan(plan));
        tasks.publishedPlan = plan;
    };

/**
 * The call that makes the OS match the wish, or null if there is none to make.
 *
 * @param {import('~/dns/status/verdict').Situation} situation
 * @param {import('./switch').Intent} intent
 * @returns {((dnsApplier: import('~/services/dnsApplier').DnsApplier) => Promise<void>) | null}
 */
export function orderFor(situation, intent) {
    const { wish, plan, os } = situation;
    if (!os.canWrite) return null;
    if (intent === 'remove') return dnsApplier => dnsApplier.remove();

    // Off must work even if the wished-for resolver is gone. On never picks another.
    const config = wishedConfig(situation) ?? (wish.enabled ? null : plan.resolvers[0].config);
    const rules = wish.enabled ? plan.onRules : plan.offRules;
    const installed = wish.enabled || os.lastApplied !== null;
    const due = {
        install: true,
        apply: installed || os.config !== null,
        follow: installed && !os.overridden && !dequal(os.lastApplied, { config, rules }),
    };
    return config && due[intent] ? dnsApplier => dnsApplier.apply(config, rules) : null;
}

import { probe } from '~/dns/probe';
import { isWanted, needsSetup } from '~/dns/status/verdict';

import { checkStarted, phoneRead } from '../reducers/protection';
import { selectActiveEndpoint, selectStatusInputs } from '../selectors';
import { check, writeSnapshot } from './check';
import { callPhone, orderFor, readBack, readPhone, writePlan } from './phone';

/**
 * @typedef {'follow' | 'apply' | 'install' | 'remove'} Intent 'follow' is Sotto's own look at the phone: it finishes a
 *     change that was cut short, and leaves one made in system Settings alone. The others are the user's doing.
 */

/** Resolves with the Failure, if any. It does not wait for the OS, so a later tap on the tile is also the later wish. */
const writeWish = ({ sharedContainer, tasks }, change) =>
    tasks
        .wishTurn(() => callPhone('storage', () => sharedContainer.changeWish(change)))
        .then(
            () => null,
            failure => failure,
        );

/** One turn at the OS. A step that fails does not stop the next, so that the status still ends up true. */
const tellOs =
    ({ intent, written, superseded, signal }) =>
    async (dispatch, getState, services) => {
        const { dnsApplier, transport } = services;
        let failure = await written;
        const note = error => void (failure ??= error);

        const phone = !superseded.aborted && (await readPhone(services));
        if (superseded.aborted) return { failure };
        dispatch(phoneRead(phone));

        const situation = selectStatusInputs(getState());
        const order = orderFor(situation, failure ? 'follow' : intent);
        const earlyProbe = order && isWanted(situation) ? probe(transport, selectActiveEndpoint(getState()), signal) : null;
        // It rejects only when cancelled, by which time the check may have ended without it.
        earlyProbe?.catch(() => {});

        await dispatch(writePlan()).catch(note);
        if (order) {
            await callPhone('disabled_by_os', () => order(dnsApplier)).catch(note);
            const { os } = await dispatch(readBack());
            // The app may be closed before the check ends, and the widgets must not be left on the old state.
            const state = isWanted(situation) ? 'applied' : 'off';
            if (!failure && !needsSetup(os)) dispatch(writeSnapshot({ state }, null));
        }
        return { failure, earlyProbe };
    };

/**
 * Records a change to the wish, makes the OS match the wish, and checks the result. Changes reach the OS one at a time,
 * the last wish wins, and only the newest check sets the status. Resolves once the OS has been told; the check goes on.
 *
 * @param {Intent} intent
 * @param {{ enabled?: boolean, resolverId?: string }} [change]
 */
export const matchWish = (intent, change) => async (dispatch, getState, services) => {
    const { tasks } = services;
    const thisCheck = tasks.nextCheck();
    const { signal } = thisCheck;
    // Any newer turn does a follower's work for it, but only the user's next change replaces their last.
    const superseded = intent === 'follow' ? signal : tasks.nextChange().signal;
    dispatch(checkStarted(change));

    const written = change && writeWish(services, change);
    const told = tasks.switchTurn(() => dispatch(tellOs({ intent, written, superseded, signal })));
    tasks.checking = dispatch(check(told, signal)).finally(() => thisCheck.abort());
    const { failure } = await told;
    if (failure) throw failure;
};

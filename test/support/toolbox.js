import { parseResolverAddress } from '~/dns/input/address';
import { PRESETS } from '~/dns/presets';
import { chooseResolver, setProtection } from '~/store/actions/protection';
import { saveResolver } from '~/store/actions/resolvers';
import { runTool } from '~/store/actions/tools';
import { selectCustomResolvers, selectStatus } from '~/store/selectors';

import { createPhone } from '../standIns/phone';
import { outcomeOf } from './scriptedTransport';
import { startApp } from './startApp';

export const presetNamed = name => PRESETS.find(preset => preset.name === name);

async function finished(promise) {
    const { value, error } = await outcomeOf(promise);
    if (error) throw error;
    return value;
}

/**
 * Launches the app on a stand-in phone, ready to run tools. It needs Jest's fake timers, which it advances itself.
 *
 * @param {{ using?: string, on?: boolean }} [options] Also takes `createPhone`'s. `using` is a preset's name, or the address
 *     of a custom resolver, which is then called "Home lab".
 */
export async function openToolbox({ using = PRESETS[0].name, on = true, ...options } = {}) {
    const traffic = [];
    const phone = createPhone({ ...options, onTraffic: contact => traffic.push(contact) });
    const app = await finished(startApp(phone));
    const dispatch = action => finished(app.dispatch(action));

    /** Saves a custom resolver, and resolves with it. */
    async function addResolver(name, address) {
        await dispatch(saveResolver({ name, filtering: 'none', synced: false, ...parseResolverAddress(address) }));
        return selectCustomResolvers(app.getState()).find(resolver => resolver.name === name);
    }

    await dispatch(chooseResolver((presetNamed(using) ?? (await addResolver('Home lab', using))).id));
    await dispatch(setProtection(on));
    await finished(app.settled());
    await jest.runAllTimersAsync();
    traffic.length = 0;

    return {
        phone,
        traffic,
        dispatch,
        addResolver,
        getState: app.getState,
        transport: phone.services.transport,
        status: () => selectStatus(app.getState()),
        history: () => app.getState().history,
        /** Resolves with the tool's Result. */
        run: async (tool, text, type, source) => (await dispatch(runTool({ tool, text, type, source }))).report.result,
    };
}

/** A section of fields as an object, from label to value. */
export const valuesOf = ({ rows }) => Object.fromEntries(rows.map(({ label, value }) => [label, value]));

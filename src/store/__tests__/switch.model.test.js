import fc from 'fast-check';

import { PRESETS } from '~/dns/presets';

import { createPhone } from '../../../test/standIns/phone';
import { play, playOut } from '../../../test/support/clock';
import { startApp } from '../../../test/support/startApp';
import { unreliable } from '../../../test/support/unreliable';
import { chooseResolver, reapply, setPresetProtocol, setProtection } from '../actions/protection';
import { save } from '../actions/storage';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectCheck, selectDesired } from '../selectors';

const SEQUENCES_A_PHONE = 1000;

const RULES = [
    { ruleMode: 'always', excludeSsids: [] },
    { ruleMode: 'always', excludeSsids: ['Home'] },
    { ruleMode: 'wifi', excludeSsids: [] },
    { ruleMode: 'cellular', excludeSsids: [] },
    { ruleMode: 'ssids', includeSsids: ['Home'], excludeSsids: [] },
];
const NETWORKS = [
    'wifi',
    { ssid: 'Home' },
    'cellular',
    'offline',
    'portal',
    'dot-blocked',
    'vpn',
    { ssid: 'Home', namesTransport: false },
    { vpn: true, namesTransport: false },
];
const OS_CALLS = ['apply', 'status', 'current', 'readWish', 'writePlan'];

const oneOf = values => fc.constantFrom(...values);
const step = (name, weight, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });
const presetIndex = fc.nat(PRESETS.length - 1);

const steps = fc.oneof(
    step('tap', 6),
    step('select', 3, presetIndex),
    step('protocol', 1, oneOf(['doh', 'dot'])),
    step('rules', 2, oneOf(RULES)),
    step('network', 4, oneOf(NETWORKS)),
    step('location', 1, oneOf(['granted', 'denied', 'undetermined'])),
    step('permission', 1, oneOf(['granted', 'missing'])),
    step('changeInSettings', 2, oneOf([null, 'filter.example.net', PRESETS[0].serverName, PRESETS[5].serverName])),
    step('killWatcher', 1),
    step('action', 2, oneOf(['turnOn', 'turnOff', 'setResolver']), presetIndex),
    step('fault', 2, oneOf(OS_CALLS), oneOf([400, 4000, 12_000])),
    step('fault', 2, oneOf([...OS_CALLS, 'changeWish']), fc.constant('fail')),
    step('restart', 2),
    step('wait', 4, oneOf([10, 130, 500, 3500])),
    step('settle', 4),
);

const isPreset = (config, preset) =>
    config !== null && (config.url === preset.url || config.serverName === preset.serverName);

/** The app on a phone, beside the only model that it needs: what the user last wished for. */
async function createWorld(kind) {
    const phone = createPhone({ kind });
    const faults = new Map();
    const wished = { enabled: false, preset: PRESETS[0] };
    let run, app;

    async function launch() {
        run = unreliable(phone, faults);
        const patienceMs = faults.size > 0 ? 10_001 : 0;
        [app] = await Promise.all([startApp(run), play(patienceMs)]);
        if (app.getState().app.phase === 'failed') await world.restart();
    }

    const act = thunk => void app.dispatch(thunk).catch(() => {});

    function wishFor(change, thunk) {
        if (!faults.has('changeWish')) Object.assign(wished, change);
        act(thunk);
    }

    const world = {
        tap() {
            const enabled = !selectDesired(app.getState()).enabled;
            wishFor({ enabled }, setProtection(enabled));
        },
        select: index => wishFor({ preset: PRESETS[index] }, chooseResolver(PRESETS[index].id)),
        protocol: protocol => act(setPresetProtocol(protocol)),
        rules: rules => act(dispatch => dispatch(save(settingsChanged(rules))).then(() => dispatch(reapply()))),
        network: phone.setNetwork,
        location: phone.setLocation,
        permission: phone.setPermission,
        changeInSettings: host =>
            kind === 'android' ? phone.setPrivateDns(host) : phone.setPermission(host ? 'granted' : 'missing'),
        killWatcher: () => phone.killWatcher?.(),
        action(name, index) {
            const { ok } = phone.runAction(name, PRESETS[index].name);
            if (ok)
                Object.assign(wished, name === 'setResolver' ? { preset: PRESETS[index] } : { enabled: name === 'turnOn' });
        },
        fault: (call, fault) => faults.set(call, fault),
        wait: play,
        async restart() {
            run.kill();
            app.stop();
            await launch();
        },

        async settle() {
            await playOut();
            const { state } = selectCheck(app.getState());
            const inUse = phone.resolverInUse();

            expect(state).not.toBe('checking');
            if (state === 'connected') expect(wished.enabled && isPreset(inUse, wished.preset)).toBe(true);
            if (state === 'off') expect(PRESETS.filter(preset => isPreset(inUse, preset))).toEqual([]);
            expect(phone.memory.wish.enabled).toBe(wished.enabled);
            expect(phone.memory.wish.resolverId ?? PRESETS[0].id).toBe(wished.preset.id);
        },

        /** Whatever went before, off and then on must protect a healthy phone, with no trip to Settings. */
        async recover() {
            faults.clear();
            phone.setNetwork('wifi');
            phone.setPermission('granted');
            await world.settle();
            expect(selectDesired(app.getState()).enabled).toBe(wished.enabled);
            expect(selectActiveResolver(app.getState())).toBe(wished.preset);

            world.rules(RULES[0]);
            for (const enabled of [false, true]) {
                wishFor({ enabled }, setProtection(enabled));
                await world.settle();
                expect(selectCheck(app.getState()).state).toBe(enabled ? 'connected' : 'off');
            }
            app.stop();
        },
    };

    await launch();
    return world;
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each(['iphone', 'android'])(
    'on %s, Home tells the truth and keeps the wish, whatever happens',
    kind =>
        fc.assert(
            fc.asyncProperty(fc.array(steps, { minLength: 3, maxLength: 20, size: 'max' }), async sequence => {
                jest.clearAllTimers();
                const world = await createWorld(kind);
                for (const [name, ...args] of sequence) {
                    await world[name](...args);
                    await play(0);
                }
                await world.settle();
                await world.recover();
            }),
            { seed: 853, numRuns: SEQUENCES_A_PHONE },
        ),
    600_000,
);

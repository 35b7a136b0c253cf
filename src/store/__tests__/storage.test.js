import { createPhone } from '../../../test/standIns/phone';
import { startApp } from '../../../test/support/startApp';
import { resolverNamed } from '../../../test/support/syncedDevice';
import { unreliable } from '../../../test/support/unreliable';
import { launch } from '../actions/launch';
import { chooseResolver, reapply, setProtection } from '../actions/protection';
import { deleteResolver, saveResolver } from '../actions/resolvers';
import { save } from '../actions/storage';
import { troubleDismissed } from '../reducers/app';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectCheck, selectDesired } from '../selectors';
import { createStore } from '../store';

const DATA = 'sotto/data';

const add = name => saveResolver(resolverNamed(name));
const onNamed = (name, thunk) => (dispatch, getState) =>
    dispatch(thunk(getState().resolvers.find(each => each.name === name).id));
const namesIn = app => app.getState().resolvers.map(({ name }) => name);
const finish = async promise => (await Promise.all([promise, jest.runAllTimersAsync()]))[0];

async function phoneWith(...names) {
    const phone = createPhone();
    const app = await startApp(phone);
    for (const name of names) await finish(app.dispatch(add(name)));
    app.stop();
    return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['iphone', 'android'])('killing the app on %s', kind => {
    const SCRIPT = [
        add('home'),
        add('kids'),
        onNamed('kids', chooseResolver),
        setProtection(true),
        save(settingsChanged({ excludeSsids: ['Cafe '] })),
        reapply(),
        onNamed('kids', deleteResolver),
        setProtection(false),
    ];

    const summary = app => ({
        names: namesIn(app),
        trusted: app.getState().settings.excludeSsids,
        active: selectActiveResolver(app.getState()).name,
        enabled: selectDesired(app.getState()).enabled,
    });

    /** Plays the script until the process dies after its nth write. Returns what the user had seen after each step. */
    async function play(phone, lastWrite) {
        const process = unreliable(phone);
        const { storage, sharedContainer, dnsApplier } = process.services;
        let writes = 0;
        for (const [service, name] of [
            [storage, 'setItem'],
            [sharedContainer, 'changeWish'],
            [sharedContainer, 'writePlan'],
            [dnsApplier, 'apply'],
        ]) {
            const write = service[name];
            service[name] = (...args) => {
                if (writes++ === lastWrite) process.kill();
                return write(...args);
            };
        }

        const app = await startApp(process);
        await jest.runAllTimersAsync();
        const seen = [summary(app)];
        for (const thunk of SCRIPT) {
            app.dispatch(thunk).catch(() => {});
            await jest.runAllTimersAsync();
            if (writes > lastWrite) break;
            seen.push(summary(app));
        }
        app.stop();
        return { seen, writes };
    }

    test('between any two writes loses nothing that had been saved, and the next launch is true to the wish', async () => {
        const whole = await play(createPhone({ kind }), Infinity);
        expect(whole.seen.at(-1)).toEqual({ names: ['home'], trusted: ['Cafe '], active: 'Cloudflare', enabled: false });

        for (let lastWrite = 0; lastWrite < whole.writes; lastWrite++) {
            const phone = createPhone({ kind });
            const { seen } = await play(phone, lastWrite);
            const app = await startApp(phone);
            await jest.runAllTimersAsync();

            const [before, after] = whole.seen.slice(seen.length - 1);
            for (const [field, value] of Object.entries(summary(app)))
                expect([before[field], after[field]]).toContainEqual(value);
            expect(selectCheck(app.getState()).state).toBe(summary(app).enabled ? 'connected' : 'off');
            app.stop();
        }
    }, 60_000);
});

test('a failed write is reported, and changes nothing on screen or in storage', async () => {
    const phone = await phoneWith('home');
    const app = await startApp(unreliable(phone, new Map([['setItem', 'fail']])));

    await expect(finish(app.dispatch(add('kids')))).rejects.toThrow('could not be saved');
    expect(namesIn(app)).toEqual(['home']);

    await finish(app.dispatch(add('work')));
    expect(namesIn(await startApp(phone))).toEqual(['home', 'work']);
});

test('a save asked for while loading waits, and builds on what was stored', async () => {
    const phone = await phoneWith('home');
    const store = createStore(unreliable(phone, new Map([['getItem', 500]])).services);
    store.dispatch(launch());
    await finish(store.dispatch(save(settingsChanged({ ruleMode: 'wifi' }))));

    expect(JSON.parse(phone.memory.storage[DATA])).toMatchObject({
        settings: { ruleMode: 'wifi' },
        resolvers: [{ name: 'home' }],
    });
});

test.each([
    ['cut short', text => text.slice(0, -20)],
    ['not an object', () => 'null'],
    ['of the wrong shape', text => text.replace('"bootstrapIps":[]', '"bootstrapIps":7')],
])('data that is %s is set aside, and reported until the user has seen that', async (_, damage) => {
    const phone = await phoneWith('home');
    const damaged = damage(phone.memory.storage[DATA]);
    phone.memory.storage[DATA] = damaged;

    await startApp(phone);
    const app = await startApp(phone);
    expect(app.getState()).toMatchObject({ app: { troubles: { data: 'set_aside' } }, settings: { onboarded: true } });

    await app.dispatch(save(troubleDismissed('data')));
    expect((await startApp(phone)).getState().app.troubles).toEqual({});
    expect(Object.values(phone.memory.storage)).toContain(damaged);
});

test.each([
    ['cannot be fetched', text => text, [['getItem', 'fail']]],
    ['cannot be set aside', text => text.slice(1), [['setItem', 'fail']]],
    ['comes from a newer release', text => text.replace('"version":1', '"version":2'), []],
])('data that %s is reported, and never written over', async (_, change, faults) => {
    const phone = await phoneWith('home');
    const stored = (phone.memory.storage[DATA] = change(phone.memory.storage[DATA]));
    const app = await startApp(unreliable(phone, new Map(faults)));

    expect(app.getState().app.troubles).toEqual({ data: 'locked' });
    await expect(finish(app.dispatch(add('kids')))).rejects.toThrow('will not write over it');
    expect(phone.memory.storage[DATA]).toBe(stored);
});

test('a damaged History costs nothing else', async () => {
    const phone = await phoneWith('home');
    phone.memory.storage['sotto/history'] = '[';
    const app = await startApp(phone);
    expect(app.getState().app.troubles).toEqual({ history: 'set_aside' });
    expect(namesIn(app)).toEqual(['home']);
});

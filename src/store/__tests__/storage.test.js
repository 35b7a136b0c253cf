import { createPhone } from '../../../test/standIns/phone';
import { play, playOut } from '../../../test/support/clock';
import { startApp } from '../../../test/support/startApp';
import { resolverNamed } from '../../../test/support/syncedDevice';
import { unreliable } from '../../../test/support/unreliable';
import { launch } from '../actions/launch';
import { applySavedSettings, chooseResolver, setProtection } from '../actions/protection';
import { deleteResolver, saveResolver } from '../actions/resolvers';
import { save } from '../actions/storage';
import { settingsChanged } from '../reducers/settings';
import { selectActiveResolver, selectDesired } from '../selectors';
import { createStore } from '../store';

const DATA = 'sotto/data';

const add = name => saveResolver(resolverNamed(name));
const onNamed = (name, thunk) => (dispatch, getState) =>
    dispatch(thunk(getState().resolvers.find(each => each.name === name).id));
const namesIn = app => app.getState().resolvers.map(({ name }) => name);
const finish = promise => playOut().then(() => promise);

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
        applySavedSettings(),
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
    async function playScript(phone, lastWrite) {
        const process = unreliable(phone);
        const { storage, dnsApplier } = process.services;
        let writes = 0;
        for (const [service, name] of [
            [storage, 'setItem'],
            [dnsApplier, 'apply'],
        ]) {
            const write = service[name];
            service[name] = (...args) => {
                if (writes++ === lastWrite) process.kill();
                return write(...args);
            };
        }

        const app = await startApp(process);
        await playOut();
        const seen = [summary(app)];
        for (const thunk of SCRIPT) {
            app.dispatch(thunk).catch(() => {});
            await playOut();
            if (writes > lastWrite) break;
            seen.push(summary(app));
        }
        app.stop();
        return { seen, writes };
    }

    test('between any two writes loses nothing that had been saved, and the next launch shows what the phone does', async () => {
        const whole = await playScript(createPhone({ kind }), Infinity);
        expect(whole.seen.at(-1)).toEqual({ names: ['home'], trusted: ['Cafe '], active: 'Cloudflare', enabled: false });

        for (let lastWrite = 0; lastWrite < whole.writes; lastWrite++) {
            const phone = createPhone({ kind });
            const { seen } = await playScript(phone, lastWrite);
            const app = await startApp(phone);
            await playOut();

            const [before, after] = whole.seen.slice(seen.length - 1);
            for (const [field, value] of Object.entries(summary(app)))
                expect([before[field], after[field]]).toContainEqual(value);
            expect(phone.resolverInUse() !== null).toBe(summary(app).enabled);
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
    ['alone', []],
    ['after a newer one', ['work']],
])('a write that misses its deadline and then lands %s changes nothing', async (_, later) => {
    const phone = await phoneWith('home');
    const app = await startApp(unreliable(phone, new Map([['setItem', 60_000]])));

    const failed = expect(app.dispatch(add('kids'))).rejects.toMatchObject({ code: 'storage', cause: { code: 'timeout' } });
    await play(6000);
    await failed;
    for (const name of later) await finish(app.dispatch(add(name)));
    await playOut();
    expect(namesIn(await startApp(phone))).toEqual(['home', ...later]);
});

test('the store refuses a resolver that it could not read back', async () => {
    const app = await startApp(createPhone());
    await expect(finish(app.dispatch(saveResolver(resolverNamed('kids', { port: 0 }))))).rejects.toThrow('out of range');
    expect(namesIn(app)).toEqual([]);
});

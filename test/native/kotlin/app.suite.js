import { checkNow, removeConfiguration, setProtection } from '~/store/actions/protection';

import { createTransport } from '../../standIns/internet';
import { createPhone as createStandIn } from '../../standIns/phone';
import { startApp } from '../../support/startApp';
import { CLOUDFLARE, createPhone, FOREIGN, QUAD9, setting, strict } from './phone';

describe('the app, on the Kotlin switch', () => {
    let phone, app;
    const verdict = () => app.dispatch(checkNow());

    beforeEach(async () => {
        phone = await createPhone({ plan: null, settings: strict(FOREIGN) });
        const calls = (...names) => Object.fromEntries(names.map(name => [name, value => phone.call(name, value)]));
        const { services } = createStandIn({ kind: 'android', latency: 0 });
        const systemResolver = () => ({ protocol: 'dot', serverName: phone.effect(), bootstrapIps: [] });

        services.transport = createTransport({ kind: 'android', network: () => 'wifi', systemResolver, latency: 0 });
        services.sharedContainer = calls('readWish', 'changeWish', 'writePlan', 'writeSnapshot');
        services.dnsApplier.apply = (config, rules) => phone.call('apply', { config, rules });
        Object.assign(services.dnsApplier, calls('remove', 'status'));

        app = await startApp({ services });
        await app.dispatch(setProtection(true));
    });
    afterEach(() => app.stop());

    test.each([
        ['off', () => setProtection(false)],
        ['removal', removeConfiguration],
    ])('connects, and gives the user’s own provider back on %s', async (_, leave) => {
        expect(await verdict()).toMatchObject({ state: 'connected' });
        await app.dispatch(leave());
        expect(await verdict()).toMatchObject({ state: 'off' });
        expect(phone.effects()).toEqual([CLOUDFLARE, FOREIGN]);
    });

    test('adopts what an action did', async () => {
        await phone.call('runAction', 'app.sotto.action.SET_RESOLVER', 'quad9');
        expect(await verdict()).toMatchObject({ state: 'connected' });
        expect(await phone.call('currentSnapshot')).toMatchObject({ state: 'connected', resolverName: 'Quad9' });
        expect(phone.effects()).toEqual([CLOUDFLARE, QUAD9]);
    });

    test('reports a change made in Settings, and does not fight it', async () => {
        await verdict();
        await phone.undergo({ settings: setting('off') });
        expect(await verdict()).toMatchObject({ cause: 'changed_outside' });
        expect(phone.effect()).toBe('off');
    });
});

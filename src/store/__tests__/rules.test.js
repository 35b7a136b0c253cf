import { createPhone } from '../../../test/standIns/phone';
import { startApp } from '../../../test/support/startApp';
import { setProtection } from '../actions/protection';
import { identifyNetwork, saveRules } from '../actions/rules';

const CELLULAR_ONLY = { ruleMode: 'cellular', includeSsids: [], excludeSsids: [] };

let app;
afterEach(() => app.stop());

async function protectedPhone(options) {
    const phone = createPhone({ latency: 0, ...options });
    app = await startApp(phone);
    await app.dispatch(setProtection(true));
    await app.settled();
    return phone;
}

test('rules that cannot be written are not applied', async () => {
    const phone = await protectedPhone();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await expect(app.dispatch(saveRules(CELLULAR_ONLY))).rejects.toMatchObject({ code: 'storage' });
    expect(app.getState().settings.ruleMode).toBe('always');
    expect(phone.resolverInUse()).not.toBeNull();
});

test('rules that the OS refuses stay saved, and the status says that it did not take them', async () => {
    const phone = await protectedPhone();
    jest.spyOn(phone.services.dnsApplier, 'apply').mockRejectedValue(new Error('Busy'));

    await app.dispatch(saveRules(CELLULAR_ONLY));
    expect(app.getState().settings.ruleMode).toBe('cellular');
    expect(await app.settled()).toMatchObject({ state: 'error', errorCode: 'disabled_by_os' });
});

test('saving rules while protection is off leaves the user’s own Private DNS alone', async () => {
    const phone = createPhone({ kind: 'android', latency: 0 });
    phone.setPrivateDns('filter.example.net');
    await new Promise(resolve => setTimeout(resolve));
    app = await startApp(phone);

    await app.dispatch(saveRules(CELLULAR_ONLY));
    await app.settled();
    expect(phone.resolverInUse().serverName).toBe('filter.example.net');
});

test.each([
    [{ location: 'undetermined' }, 1, 'Café Aroma'],
    [{ location: 'denied' }, 0, null],
    [{ location: 'granted' }, 0, 'Café Aroma'],
    [{ location: 'foreground', kind: 'android' }, 0, 'Café Aroma'],
    [{ location: 'undetermined', network: 'cellular' }, 0, null],
])('with %j, naming the network asks for location %i times', async (options, times, ssid) => {
    const phone = await protectedPhone(options);
    const ask = jest.spyOn(phone.services.permissions, 'requestLocation');

    expect(await app.dispatch(identifyNetwork())).toMatchObject({ ssid });
    expect(ask).toHaveBeenCalledTimes(times);
});

test('stored exceptions that the form would refuse are set aside, and never reach the OS', async () => {
    const phone = await protectedPhone();
    await app.dispatch(saveRules({ exceptCarrier: false, exceptedDomains: ['bank.example'] }));
    app.stop();
    const { storage } = phone.memory;
    storage['sotto/data'] = storage['sotto/data'].replace('"bank.example"', '"com","bank.example","root-servers.net"');

    app = await startApp(phone);
    expect(await app.settled()).toMatchObject({ cause: 'connected' });
    expect(app.getState().app.documents.data.damage).toEqual([{ kind: 'rule' }]);
    expect(app.getState().settings.exceptedDomains).toEqual(['bank.example']);
    expect(phone.device.profile.rules[0].exceptions).toEqual(['bank.example']);
});

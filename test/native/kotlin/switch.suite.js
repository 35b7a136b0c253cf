import { DEFAULT_WORDING } from '~/dns/status/nativeWording';

import ruleCases from '../../fixtures/ruleCases.json';
import {
    action,
    broadcast,
    CAFE,
    CELLULAR,
    checked,
    CLOUDFLARE,
    custom,
    FOREIGN,
    HOME,
    join,
    kill,
    MINUTE,
    openApp,
    pause,
    QUAD9,
    reconcile,
    select,
    set,
    setFile,
    stopWatcher,
    TOKEN,
    TRUST_HOME,
    turnOff,
    turnOn,
    wait,
} from '../../scenarios/steps';
import { AUTOMATIC, strict } from '../../standIns/phone/device';
import { kotlin } from './harness';
import { createPhone } from './phone';

// What the table of scenarios cannot say, because only the Kotlin has it.

const status = phone => phone.call('status');
const observe = phone => phone.call('observe');

describe('rules', () => {
    test.each(ruleCases)('$name', async ruleCase => {
        expect(await kotlin.matchRule(ruleCase)).toMatchObject({ action: ruleCase.action });
    });

    test.each([
        ['"Up, Stairs"', 'Up, Stairs'],
        ['"Cafe "', 'Cafe '],
        ['""quoted""', '"quoted"'],
        ['<unknown ssid>', null],
        ['c3e9ff', null],
        ['""', null],
        [null, null],
    ])('Android’s %p is the name %p', async (reported, name) => {
        expect(await kotlin.parseSsid(reported)).toBe(name);
    });

    test.each([
        ['always', [openApp(), turnOn], false],
        ['Wi-Fi only', [openApp({ ruleMode: 'wifi' }), turnOn], false],
        ['a pause on this Wi-Fi', [openApp(), turnOn, pause('network')], false],
        ['a trusted network, while off', [openApp(TRUST_HOME)], false],
        ['a trusted network, on cellular', [join(CELLULAR), openApp(TRUST_HOME), turnOn], false],
        ['a trusted network, on Wi-Fi', [openApp(TRUST_HOME), turnOn], true],
    ])('location is used only as far as "%s" needs', (_, steps, usesLocation) => {
        const { run, device } = createPhone({ nameReads: 0 });
        run(...steps, observe, status);
        expect(device.nameReads > 0).toBe(usesLocation);
    });

    test('names are read back exactly', () => {
        const excludeSsids = ['Up, "Stairs" ', 'Café ☕', '<&\\\u2028>'];
        expect(createPhone().run(openApp({ excludeSsids }), kill, status).desired.rules[0].ssids).toEqual(excludeSsids);
    });
});

describe('the setting', () => {
    test.each([null, 'smart'])('the mode %p counts as Automatic', mode => {
        const { run, device } = createPhone({ setting: { mode, specifier: null } });
        run(openApp(), turnOn, turnOff);
        expect(device.setting).toEqual(AUTOMATIC);
    });

    test.each(['9.9.9.9', '2620:fe::fe', 'https://dns.quad9.net/', 'dns.quad9.net:853', 'a b.net'])(
        'the host %p is never written',
        serverName => {
            const { run, device } = createPhone();
            run(openApp({ resolvers: [custom('bad', 'Bad', { serverName })] }), action('setResolver', 'Bad'));
            expect(() => run(turnOn)).toThrow('disabled_by_os');
            expect(device.setting).toEqual(AUTOMATIC);
        },
    );
});

describe('on a phone that hides the setting’s keys', () => {
    const linkTakesUp = host => phone => phone.run(set({ linkDns: { host } }), observe);

    test('the link shows a host that was typed in without the grant', () => {
        const { run } = createPhone({ hidesKeys: true, granted: false, linkDns: { host: 'DNS.Quad9.net' } });
        expect(run(openApp())).toMatchObject({ cause: 'on', settled: true, inUse: { name: 'Quad9', host: QUAD9 } });
    });

    test('a link that lags behind Sotto’s own write is not taken for a change in Settings', () => {
        const { run, device } = createPhone({ hidesKeys: true, setting: strict(FOREIGN), linkDns: { host: FOREIGN } });
        expect(run(openApp(TRUST_HOME), turnOn, observe, status)).toMatchObject({ cause: 'on', settled: false });
        expect(run(linkTakesUp(CLOUDFLARE), join(HOME), observe, status).cause).toBe('trusted_network');
        run(linkTakesUp(FOREIGN), wait(MINUTE), join(CAFE));
        expect(device.setting).toEqual(strict(CLOUDFLARE));
        run(turnOff);
        expect(device.setting).toEqual(strict(FOREIGN));
    });

    test('with no link, the setting is taken to be as Sotto left it, and off works', () => {
        const { run, device } = createPhone({ hidesKeys: true, linkDns: { host: null } });
        expect(run(openApp(), turnOn, kill, set({ links: [], linkDns: null }), reconcile).cause).toBe('on');
        run(turnOff);
        expect(device.setting).toEqual(AUTOMATIC);
    });

    test('a change in Settings is seen once the link has it', () => {
        const { run } = createPhone({ hidesKeys: true, linkDns: { host: null } });
        expect(run(openApp(), turnOn, wait(MINUTE), linkTakesUp(FOREIGN), status).cause).toBe('changed_outside');
    });
});

describe('surfaces', () => {
    test('the app is told, and the widgets are drawn, only when there is something new for them', () => {
        const { run, call, device } = createPhone({ linkDns: { host: null } });
        run(openApp(), turnOn, set({ announcements: 0, draws: 0 }), observe, openApp(), turnOn, action('getStatus'));
        expect(device).toMatchObject({ announcements: 0, draws: 0 });
        run(set({ linkDns: { host: CLOUDFLARE } }), observe);
        expect(device).toMatchObject({ announcements: 1, draws: 0 });
        run(checked());
        call('reconcile');
        expect(device).toMatchObject({ announcements: 1, draws: 2 });
    });

    test('one that throws fails no change, and is drawn by the next run', () => {
        const { run, device } = createPhone({ surfacesFail: true });
        expect(run(openApp(), turnOn).cause).toBe('on');
        run(set({ surfacesFail: false }), observe);
        expect(device.widget.headline).toBe('On');
    });

    test('the launcher gets four shortcuts that switch', () => {
        const { run, device } = createPhone();
        run(openApp({ resolvers: [custom('kids', 'Kids'), custom('odd', 'Odd', { port: 8853 })] }));
        expect(device.shortcuts).toEqual([
            ['TURN_ON', 'Turn on', 'app.sotto.action.TURN_ON'],
            ['TURN_OFF', 'Turn off', 'app.sotto.action.TURN_OFF'],
            ['PAUSE', 'Pause 15 minutes', 'app.sotto.action.PAUSE'],
            ['kids', 'Use Kids', 'app.sotto.action.SET_RESOLVER', 'Kids'],
        ]);
        run(select('Kids'));
        expect(device.shortcuts[3]).toContain('Use Cloudflare');
    });

    test('the config’s wording is used, and the default stands in for what it lacks', () => {
        const { run, device } = createPhone();
        run(openApp(), kill);
        const wording = { statuses: { on: { ...DEFAULT_WORDING.statuses.on, headline: 'Ein' } }, messages: {} };
        run(setFile('config.json', JSON.stringify({ ...JSON.parse(device.files['config.json']), wording })), turnOn);
        expect(device.widget).toMatchObject({ headline: 'Ein', buttonLabel: 'Turn off' });
    });

    test.each([
        ['off', [], ['Sotto', 'Off', 'Sotto, Off']],
        ['on', [turnOn], ['Sotto', 'Cloudflare', 'Sotto, Cloudflare']],
        [
            'in a timed pause',
            [turnOn, pause('timed')],
            ['Paused', expect.stringMatching(/^Until \d\d:\d\d$/), expect.stringMatching(/^Sotto, Paused, Until/)],
        ],
        [
            'paused on a Wi-Fi',
            [turnOn, pause('network')],
            ['Paused', 'Until you leave this Wi-Fi', 'Sotto, Paused, Until you leave this Wi-Fi'],
        ],
        [
            'after a change in Settings',
            [turnOn, set({ setting: strict(FOREIGN) }), observe],
            ['Was changed in Settings', 'Sotto', 'Sotto, Was changed in Settings'],
        ],
    ])('the tile’s label, subtitle and spoken text: %s', (_, steps, text) => {
        const { run, device } = createPhone();
        run(openApp(), ...steps);
        expect(device.tile).toEqual(text);
    });

    test('another app gets a reply only with the token', () => {
        const { run, device } = createPhone({ reply: null });
        run(openApp({ automationToken: '' }), broadcast('getStatus', ''));
        run(openApp({ automationToken: TOKEN }), broadcast('getStatus', 'null'));
        expect(device.reply).toBeNull();
        expect(run(broadcast('getStatus', TOKEN))).toEqual(device.reply);
    });
});

describe('alerts', () => {
    const { watcher_stopped_title: STOPPED, stood_down_title: STOOD_DOWN } = DEFAULT_WORDING.messages;
    const delayAlert = phone => phone.call('delayWatcherAlert');
    const endDelay = phone => phone.call('endAlertDelay');
    const refusedWithDelay = [openApp(TRUST_HOME), set({ watcherAllowed: false }), delayAlert, action('turnOn'), observe];

    test('a watcher that is refused and then starts within the delay gets none', () => {
        const { run, device } = createPhone({ links: [HOME] });
        run(...refusedWithDelay);
        expect(device).toMatchObject({ setting: strict(CLOUDFLARE), alert: null });
        run(set({ watcherAllowed: true }), action('turnOn'));
        expect(device).toMatchObject({ setting: AUTOMATIC, alert: null, wakeAt: null });
    });

    test.each([
        ['the delay ends', [wait(MINUTE), observe]],
        ['the clock is set back', [wait(-MINUTE), observe]],
        ['the alarm starts a new process', [kill, delayAlert, reconcile, endDelay, reconcile]],
    ])('one that stays refused gets it when %s', (_, steps) => {
        const { run, device } = createPhone({ links: [HOME] });
        run(...refusedWithDelay);
        expect(device.wakeAt).toBe(device.now + MINUTE);
        run(...steps);
        expect(device.alert.title).toBe(STOPPED);
    });

    test('a delay does not take away an alert that is showing', () => {
        const { run, device } = createPhone();
        run(openApp(TRUST_HOME), turnOn, stopWatcher, kill, delayAlert, observe);
        expect(device.alert.title).toBe(STOPPED);
    });

    test('a change in Settings is told at once, even during a delay', () => {
        const { run, device } = createPhone();
        run(openApp(TRUST_HOME), turnOn, delayAlert, set({ setting: strict(FOREIGN) }), observe);
        expect(device.alert.title).toBe(STOOD_DOWN);
    });

    test('one that Android refused is shown by the next run', () => {
        const { run, device } = createPhone();
        run(openApp(TRUST_HOME), turnOn, set({ surfacesFail: true }), stopWatcher, set({ surfacesFail: false }), observe);
        expect(device.alert.title).toBe(STOPPED);
    });
});

test('the log follows a tap, and gives an error’s cause and place', () => {
    const { run, device } = createPhone();
    run(openApp(), set({ log: [] }), action('turnOn'), set({ diskFull: true }), action('setResolver', 'Kids'));
    expect(device.log).toEqual([
        'native: Action TURN_ON',
        'native: Set Private DNS to hostname',
        'native: Switch: on, watcher unneeded, link wifi',
        'native: Action SET_RESOLVER',
        expect.stringMatching(
            /^native: Could not record the change: Failure storage, caused by IOException in \w+#\w+:\d+ < /,
        ),
        'native: The action was refused: storage',
    ]);
});

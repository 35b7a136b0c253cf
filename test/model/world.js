import { PRESETS } from '~/dns/presets';
import { pauseProtection, resumeProtection } from '~/store/actions/pause';
import {
    chooseResolver,
    installConfiguration,
    removeConfiguration,
    setPresetProtocol,
    setProtection,
} from '~/store/actions/protection';
import { keepChecking } from '~/store/actions/recheck';
import { saveRules } from '~/store/actions/rules';
import { selectActiveResolver, selectDesired, selectOs, selectSettingsReadable, selectStatus } from '~/store/selectors';

import { traitsOf } from '../standIns/internet';
import { createPhone } from '../standIns/phone';
import { play, playUntil } from '../support/clock';
import { startApp } from '../support/startApp';
import { unreliable } from '../support/unreliable';
import { createOracle } from './oracle';

/** Long enough for Home to notice a change that nobody announces. */
const LOOK_MS = 45_000;
const HOUR_MS = 3_600_000;
/** Long enough for a check that was under way to end a pause, and for Android's link to take up the setting. */
const OS_LAG_MS = 4000;

/** The real store on a stand-in phone. Each function is one step of a sequence, and tells the oracle what the user did. */
export async function createWorld({ kind, routine, privateDns }) {
    const phone = createPhone({ kind, routine });
    const { device, memory } = phone;
    if (kind === 'android') phone.setPrivateDns(privateDns);
    const oracle = createOracle(phone);
    const { user } = oracle;
    const faults = new Map();
    let app = null;
    let stopApp;

    /** The OS has had a run of the routine in which to carry out an off. */
    function afterRun() {
        oracle.noticeHandOver();
        if (!user.on && (!device.osRefuses || oracle.offNeedsNoWrite())) oracle.checkOff();
    }

    async function open() {
        if (app && memory.appState === 'active') return;
        phone.foreground();
        await play(0);
        if (!app) {
            const process = unreliable(phone, faults);
            app = await playUntil(startApp(process));
            const stops = [process.kill, app.stop, app.dispatch(keepChecking())];
            stopApp = () => stops.forEach(stop => stop());
        }
        await play(0);
        afterRun();
    }

    /** Resolves with whether the change was recorded, which it is even if the OS then refuses it. */
    async function act(thunk) {
        await open();
        const [{ reason }] = await playUntil(Promise.allSettled([app.dispatch(thunk)]));
        if (reason && !reason.code) throw reason;
        return !reason || reason.code === 'disabled_by_os';
    }

    async function turn(on, thunk = setProtection(on)) {
        const recorded = await act(thunk);
        if (!on) expect(recorded).toBe(true);
        if (recorded) oracle[on ? 'turnedOn' : 'turnedOff']();
    }

    const world = {
        async tap() {
            await open();
            await turn(!selectDesired(app.getState()).enabled);
            afterRun();
        },
        async doubleTap() {
            await turn(false, dispatch =>
                Promise.allSettled([dispatch(setProtection(true)).then(oracle.turnedOn), dispatch(setProtection(false))]),
            );
            afterRun();
        },
        async select(name) {
            if (await act(chooseResolver(PRESETS.find(preset => preset.name === name).id))) user.resolver = name;
            afterRun();
        },
        protocol: protocol => act(setPresetProtocol(protocol)).then(saved => saved && afterRun()),
        async saveRules(rules) {
            if (!(await act(saveRules(rules)))) return;
            user.rules = rules;
            afterRun();
        },
        install: () => act(installConfiguration()).then(afterRun),
        remove: () => turn(false, removeConfiguration()).then(afterRun),
        pause: choice => act(pauseProtection(choice)).then(afterRun),
        resume: () => act(resumeProtection()).then(afterRun),

        action(type, name) {
            const { ok, message } = phone.runAction(type, name);
            const recorded = ok || message.includes('did not accept');
            if (type === 'turnOff' && (kind === 'iphone' || memory.permission === 'granted')) expect(recorded).toBe(true);
            if (!recorded) return;
            if (type === 'setResolver') user.resolver = name;
            if (type === 'turnOn') oracle.turnedOn();
            if (type === 'turnOff') oracle.turnedOff();
            afterRun();
        },

        network: phone.setNetwork,
        location: phone.setLocation,
        clock: date => void phone.setClock(date),
        async permission(permission) {
            if (kind === 'android' && device.diskFull) await world.fault(null);
            phone.setPermission(permission);
            await open();
            await play(0);
            afterRun();
        },
        async changePrivateDns(host) {
            if (kind !== 'android') return;
            // A user who makes by hand the very write that Android has just refused cannot be told from Sotto.
            if (device.osRefuses) await world.fault(null);
            const { mode, specifier } = device.setting;
            phone.setPrivateDns(host);
            oracle.userChangedSetting({ hostname: specifier, opportunistic: 'automatic', off: 'off' }[mode]);
            if (memory.forceStopped) await open();
            await play(OS_LAG_MS);
        },
        async fault(fault) {
            // Without the grant Sotto writes no setting, and a full disk only makes it forget what the user handed over.
            if (fault === 'disk-full' && kind === 'android' && memory.permission === 'missing') return;
            phone.setFault(fault);
            await world.action('getStatus');
        },
        failCall: name => faults.set(name, 'fail'),
        async damage(name) {
            // Only one thing is broken at a time here. The table of scenarios has the combinations.
            await world.fault(null);
            if (!user.on && memory.permission === 'missing') return;
            const folder = name.startsWith('sotto/') ? memory.storage : device.files;
            if (!(name in folder)) return;
            const wasInEffect = ['on', 'on_by_rules'].includes((await phone.services.dnsApplier.status()).cause);
            world.leave('forceStop');
            folder[name] = '{';
            if (name === 'ownership.json') oracle.earlierSettingLost();
            await open();
            // A choice that had not reached the OS is lost with the file, so Home asks the user to check it.
            if (name === 'desired-state.json' && !wasInEffect) {
                user.resolver = selectActiveResolver(app.getState()).name;
                user.on &&= selectDesired(app.getState()).enabled;
            }
        },
        stopWatcher: () => kind === 'android' && !memory.forceStopped && phone.stopWatcher(),
        leave(how) {
            if (how !== 'background' && app) {
                stopApp();
                app = null;
            }
            if (how !== 'background' || app) phone[how]();
        },
        wait: play,

        /** Judges every surface: first those of the closed app, if it is closed, and then all with Home in view. */
        async look() {
            const traits = traitsOf(memory.network);
            if (memory.appState !== 'active') {
                world.action('getStatus');
                await play(OS_LAG_MS);
                const { message } = phone.runAction('getStatus');
                const widget = phone.widget();
                // A check is shown with its time, and makes no claim about what has happened since.
                if (widget && !widget.checkedAt) oracle.checkClaims(widget, traits);
                if (widget) expect(message).toContain(`${widget.headline}. ${widget.summary}`);
            }

            await open();
            await play(LOOK_MS);
            const status = selectStatus(app.getState());
            expect(['checking', 'bug']).not.toContain(status.cause);
            expect(selectDesired(app.getState()).enabled).toBe(user.on);
            oracle.checkClaims(status, traits);
            if (phone.lookupPath() === 'failed' && traits.type !== 'none' && user.on) expect(status.state).toBe('error');
            if (phone.widget()) oracle.checkClaims(phone.widget(), traits);
            return status;
        },

        /** With the app closed, the OS does on every network what the saved rules say, unless Home showed an error. */
        async visitEveryNetwork() {
            phone.setLocation('granted');
            await world.resume();
            const { state, facts } = await world.look();
            const { desired, watcher } = selectOs(app.getState());
            const reported = state === 'error' && !facts.applied;
            if (reported || !selectSettingsReadable(app.getState()) || desired.pause || watcher === 'stopped') return;

            world.leave('closeApp');
            phone.setFault(null);
            // From here on no widget shows a check, so every word on it is judged.
            await play(HOUR_MS);
            for (const network of ['cellular', { ssid: 'Home' }, 'portal', 'wifi']) {
                phone.setNetwork(network);
                await play(OS_LAG_MS);
                oracle.checkRulesFollowed(traitsOf(network));
                if (phone.widget()) oracle.checkClaims(phone.widget(), traitsOf(network));
            }
        },

        /** Whatever went before, off works, and then on protects a healthy phone. */
        async recover() {
            await world.fault(device.diskFull ? 'disk-full' : null);
            await turn(false);
            afterRun();

            faults.clear();
            await world.fault(null);
            phone.setNetwork({ ssid: 'Elsewhere' });
            world.clock(null);
            await world.install();
            await world.permission('granted');
            await world.saveRules({ ruleMode: 'always', includeSsids: [], excludeSsids: [] });
            await turn(true);
            await play(5000);
            if (selectSettingsReadable(app.getState())) expect(selectStatus(app.getState()).cause).toBe('connected');
            expect(device.log.filter(line => line.includes('BUG'))).toEqual([]);
            stopApp();
        },

        checkNothingDestroyed: oracle.checkNothingDestroyed,
    };

    await play(OS_LAG_MS);
    await world.install();
    return world;
}

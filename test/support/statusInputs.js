import { createDevice } from '../standIns/phone/device';
import { createAndroidSwitch } from '../standIns/phone/native/androidSwitch';
import { createIphoneSwitch } from '../standIns/phone/native/iphoneSwitch';

const CAPABILITIES = {
    iphone: createIphoneSwitch()(createDevice(), 'status').capabilities,
    android: createAndroidSwitch()(createDevice(), 'status').capabilities,
};

export const ALWAYS = [{ action: 'connect', interface: 'any' }];
export const NOT_AT_HOME = [{ action: 'disconnect', interface: 'wifi', ssids: ['Home'] }, ...ALWAYS];

/**
 * A phone that is set up and on with Quad9, on a clean Wi-Fi, except as the options say.
 *
 * @returns {import('~/dns/status/judge').StatusInputs}
 */
export const inputsOf = ({ kind = 'iphone', os, desired, network, upToDate = true } = {}) => ({
    os: {
        capabilities: CAPABILITIES[kind],
        desired: { enabled: true, rules: ALWAYS, pause: null, ...desired },
        cause: 'on',
        setupDone: true,
        inUse: { id: 'quad9', name: 'Quad9' },
        settled: true,
        ...os,
    },
    network: {
        type: 'wifi',
        ssid: 'Cafe',
        location: 'granted',
        dnsServers: ['192.168.1.1'],
        vpn: false,
        portal: false,
        limited: false,
        ...network,
    },
    upToDate,
});

import { inputsOf } from '../../../../test/support/statusInputs';
import { describeLocationNeed } from '../locationWording';

const UNAVAILABLE = 'Network name unavailable';
const PERMISSION = 'Reading a Wi-Fi name needs the location permission. Sotto never reads where you are.';
const FOLLOWS = 'iOS follows your lists by itself all the same.';
const TRUSTS_NONE = 'Until it can read names, your rules include every Wi-Fi and trust none.';

const describeNeed = (kind, ruleMode, network, os) =>
    describeLocationNeed({ ruleMode, includeSsids: ['Cafe'], excludeSsids: ['Home'] }, inputsOf({ kind, network, os }));

test.each([
    [
        'iphone',
        'ssids',
        'denied',
        UNAVAILABLE,
        `${PERMISSION} While location is refused, your rules include every Wi-Fi that you do not trust.`,
    ],
    [
        'iphone',
        'ssids',
        'undetermined',
        UNAVAILABLE,
        `${PERMISSION} For now iOS follows your lists by itself. If you refuse, your rules include every Wi-Fi that you do not trust.`,
    ],
    ['iphone', 'ssids', 'granted', UNAVAILABLE, `Turn location on, and let Sotto use precise location. ${FOLLOWS}`],
    ['iphone', 'always', 'denied', UNAVAILABLE, `${PERMISSION} ${FOLLOWS}`],
    ['iphone', 'always', 'undetermined', UNAVAILABLE, `${PERMISSION} ${FOLLOWS}`],
    ['android', 'ssids', 'denied', UNAVAILABLE, `${PERMISSION} ${TRUSTS_NONE}`],
    [
        'android',
        'always',
        'foreground',
        'Allow location “all the time”',
        `Otherwise Sotto cannot read Wi-Fi names while it is closed. ${TRUSTS_NONE}`,
    ],
])('%s in mode %s, with location %s and no readable name', (kind, ruleMode, location, title, message) => {
    expect(describeNeed(kind, ruleMode, { ssid: null, location })).toEqual({ title, message });
});

test('nothing is asked for while the name can be read, or before set-up is done', () => {
    expect(describeNeed('android', 'ssids', {})).toBeNull();
    expect(describeNeed('android', 'ssids', { ssid: null, location: 'denied' }, { setupDone: false })).toBeNull();
});

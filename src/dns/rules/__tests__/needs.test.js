import { locationNeed, needsWatcher } from '../needs';

const IPHONE = { capabilities: { followsRules: true } };
const ANDROID = { capabilities: { followsRules: false } };
const rules = (ruleMode, excludeSsids) => ({ ruleMode, includeSsids: ['Cafe'], excludeSsids });

test.each`
    mode          | trusted     | type          | ssid      | location          | iphone            | android
    ${'always'}   | ${[]}       | ${'wifi'}     | ${null}   | ${'denied'}       | ${null}           | ${null}
    ${'cellular'} | ${['Home']} | ${'wifi'}     | ${null}   | ${'denied'}       | ${null}           | ${null}
    ${'always'}   | ${['Home']} | ${'wifi'}     | ${'Cafe'} | ${'granted'}      | ${null}           | ${null}
    ${'always'}   | ${['Home']} | ${'wifi'}     | ${null}   | ${'granted'}      | ${'withheld'}     | ${'withheld'}
    ${'wifi'}     | ${['Home']} | ${'wifi'}     | ${null}   | ${'undetermined'} | ${'undetermined'} | ${'undetermined'}
    ${'always'}   | ${['Home']} | ${'cellular'} | ${null}   | ${'denied'}       | ${null}           | ${'denied'}
    ${'ssids'}    | ${[]}       | ${'cellular'} | ${null}   | ${'undetermined'} | ${null}           | ${'undetermined'}
    ${'ssids'}    | ${[]}       | ${'cellular'} | ${null}   | ${'denied'}       | ${'denied'}       | ${'denied'}
`('mode $mode trusting $trusted, on $type named $ssid, with location $location', row => {
    const { mode, trusted, iphone, android, ...network } = row;
    expect(locationNeed(rules(mode, trusted), IPHONE, network)).toBe(iphone);
    expect(locationNeed(rules(mode, trusted), ANDROID, network)).toBe(android);
});

test('Android needs location all the time, even while the app can read the name', () => {
    const network = { type: 'wifi', ssid: 'Home', location: 'foreground' };
    expect(locationNeed(rules('always', ['Home']), ANDROID, network)).toBe('foreground');
});

test('only Android needs a watcher, and not for plain "always"', () => {
    expect(needsWatcher(rules('always', []), ANDROID)).toBe(false);
    expect(needsWatcher(rules('always', ['Home']), ANDROID)).toBe(true);
    expect(needsWatcher(rules('wifi', []), ANDROID)).toBe(true);
    expect(needsWatcher(rules('wifi', []), IPHONE)).toBe(false);
});

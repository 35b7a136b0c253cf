import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { render, screen } from '@testing-library/react-native';

import { CARRIER_DOMAINS } from '~/dns/rules/exceptions';
import { CHECK_NAMES } from '~/dns/status/systemLookup';
import { save } from '~/store/actions/storage';
import { settingsChanged } from '~/store/reducers/settings';

import { createPhone } from '../../../../test/standIns/phone';
import { openApp } from '../../../../test/support/openApp';
import { expectNoText, expectText, press, renderApp } from '../../../../test/support/renderApp';
import PrivacyPolicy from '../PrivacyPolicy';

jest.useFakeTimers();

async function openFromSettings(phone, row) {
    await renderApp(phone);
    for (const name of ['Not now', 'Settings', row]) await press(name);
}

test('PRIVACY_POLICY.md says word for word what the app shows, as `npm run policy` writes it', () => {
    const [, ...blocks] = readFileSync(join(__dirname, '../../../../PRIVACY_POLICY.md'), 'utf8')
        .replace(/<!--.*-->/, '')
        .trim()
        .split('\n\n');
    render(<PrivacyPolicy />);

    const shown = screen.getAllByText(/./).map(({ props }) => (props.role === 'heading' ? '## ' : '') + props.children);
    expect(shown).toEqual(blocks.map(block => block.replaceAll('\n', ' ')));
});

test('About names every excepted domain and each domain that the check asks for, and opens the policy', async () => {
    const { phone, run, close } = await openApp();
    await run(save(settingsChanged({ exceptedDomains: ['intranet.example.org'] })));
    close();
    phone.foreground();
    await openFromSettings(phone, /^About/);

    expectText(new RegExp(`unfiltered: ${[...CARRIER_DOMAINS, 'intranet.example.org'].join(', ')}\\.`));
    for (const name of CHECK_NAMES) expectText(new RegExp(`test names under .*${name.split('.').slice(-2).join('.')}`));
    await press('Privacy policy');
    expectText(/even when the app is closed or not in use/);
});

test('About lists no exceptions on Android, which has none', async () => {
    await openFromSettings(createPhone({ kind: 'android' }), /^About/);
    expectText('What the network still sees');
    expectNoText(/exceptions/);
});

test('Automation promises an iPhone a reminder, and no timer', async () => {
    await openFromSettings(createPhone(), /^Automation/);
    expectText(/reminds you to resume/);
    expectText('Control Center');
    expectNoText(/by itself|app\.sotto/);
});

test('Automation gives Android the broadcasts of both pauses', async () => {
    await openFromSettings(createPhone({ kind: 'android' }), /^Automation/);
    expectText('app.sotto.action.PAUSE');
    expectText('app.sotto.action.PAUSE_ON_WIFI');
    expectNoText(/iOS|Siri/);
});

import { AccessibilityInfo, Keyboard, Linking } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App';
import { createPhone } from '../../../test/standIns/phone';
import { expectText, press, settle } from '../../../test/support/renderApp';
import { linking } from '../home/routes';

jest.setTimeout(120_000);
jest.useFakeTimers();

// What a browser cannot show: links, the keyboard, and what React Native and Paper do on a phone only.

async function launch() {
    const phone = createPhone();
    render(<App services={phone.services} linking={linking} />);
    await settle();
    return phone;
}

async function open(...names) {
    const phone = await launch();
    for (const name of ['Install DNS configuration', ...names]) await press(name);
    return phone;
}

const tapWidget = () => settle(() => Linking.addEventListener.mock.lastCall[1]({ url: 'sotto://home' }));

test('a widget goes back to Home, and opens no second one', async () => {
    await open('Settings');
    await tapWidget();
    expect(screen.getByRole('switch', { name: 'Protection' })).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Protection', { includeHiddenElements: true })).toHaveLength(1);
});

test('a widget asks before it drops what was typed', async () => {
    await open(/Cloudflare/, 'Add resolver');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home lab');
    await tapWidget();
    await press('Discard');
    expect(screen.getByRole('switch', { name: 'Protection' })).toBeOnTheScreen();
});

test('a widget does not skip Onboarding', async () => {
    Linking.getInitialURL.mockResolvedValue('sotto://home');
    await launch();
    Linking.getInitialURL.mockResolvedValue(null);
    expectText('Welcome to Sotto');
});

test('a list of choices closes the keyboard, which would cover it', async () => {
    await open(/^Tools/, /^DNS Lookup/);
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await press('More record types');
    expect(dismiss).toHaveBeenCalled();
});

test('a question closes the keyboard, and on a wide iOS screen its ground is as narrow as its words', async () => {
    await open(/Cloudflare/, 'Add resolver');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home lab');
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await press('Back');
    expect(dismiss).toHaveBeenCalled();
    expect(screen.getByTestId('modal-surface-outer-layer')).toHaveStyle({ width: 420 });
});

test('a failed save is read aloud, which the role "alert" does not do on a phone', async () => {
    const phone = await open(/Rule: always on/);
    await press('Add current network');
    phone.setFault('disk-full');
    await press('Save');
    expectText(/could not be saved/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/could not be saved/));
});

test('a tool’s invalid input is read aloud too', async () => {
    await open(/^Tools/, /^Reverse DNS/, 'Run');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/address/));
});

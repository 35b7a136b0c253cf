import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '../../../test/standIns/phone';
import { press, renderApp, settle } from '../../../test/support/renderApp';

jest.setTimeout(120_000);
jest.useFakeTimers();

async function openHome(options) {
    const phone = await renderApp(createPhone(options));
    await press('Install DNS configuration');
    return phone;
}

test('a screen reader can edit and delete a custom resolver from its row', async () => {
    async function takeAction(actionName) {
        fireEvent(screen.getByRole('radio', { name: /^Home lab,/ }), 'accessibilityAction', { nativeEvent: { actionName } });
        await settle();
    }

    await openHome();
    await press(/Cloudflare/);
    await press('Add resolver');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Home lab');
    fireEvent.changeText(screen.getByLabelText('DoH URL'), 'tls://lab.example.net');
    await press('Save');

    await takeAction('Edit');
    expect(screen.getByLabelText('DoT server name')).toHaveDisplayValue('lab.example.net');
    await press('Back');

    await takeAction('Delete');
    await press('Delete');
    expect(screen.getByText('No custom resolvers yet.')).toBeOnTheScreen();
});

test('the keyboard may not change a Wi-Fi name, and its return key adds one', async () => {
    const phone = await openHome({ kind: 'android', location: 'denied' });
    await press(/Rule: always on/);
    const field = screen.getByLabelText('Wi-Fi name');
    expect(field.props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none', keyboardType: 'ascii-capable' });

    fireEvent.changeText(field, "Sam's --5G");
    fireEvent(field, 'submitEditing');
    expect(screen.getByText("Sam's --5G")).toBeOnTheScreen();
    await press('Save');
    expect((await phone.services.dnsApplier.status()).desired.rules[0].ssids).toEqual(["Sam's --5G"]);
});

import { finishOnboarding } from '~/store/actions/setup';

import { createPhone } from '../../../../test/standIns/phone';
import { ON, TRUST_HOME } from '../../../../test/support/changes';
import { openApp } from '../../../../test/support/openApp';
import { expectText, press, renderApp, settle } from '../../../../test/support/renderApp';

jest.useFakeTimers();

async function openHome(kind, ...changes) {
    const { run, phone, close } = await openApp({}, createPhone({ kind, batteryExempt: true }));
    await run(finishOnboarding(), ...changes);
    close();
    phone.foreground();
    return renderApp(phone);
}

test('the status line says that "Continue" asks for location', async () => {
    const phone = await openHome('iphone', TRUST_HOME, ON);
    await press(/How we know/);
    await settle(() => phone.setNetwork({ namesTransport: false }));
    await settle(() => phone.setLocation('undetermined'));
    expectText(/Can’t confirm\. .*Sotto needs location/);

    await press('Continue');
    expect(phone.memory.location).toBe('granted');
});

test.each(['iphone', 'android'])('a pause that the phone has refused can be cancelled (%s)', async kind => {
    const phone = await openHome(kind, ON);
    await press('Pause');
    await settle(() => phone.setFault('os-refuses'));
    await press(/15 minutes/);
    await press('Back');

    await press('Cancel the pause');
    expectText('Connected');
});

import { finishOnboarding } from '~/store/actions/setup';

import { createPhone } from '../../../../test/standIns/phone';
import { ON, TRUST_HOME } from '../../../../test/support/changes';
import { openApp } from '../../../../test/support/openApp';
import { expectNoText, expectText, press, renderApp } from '../../../../test/support/renderApp';

jest.useFakeTimers();

async function closedPhoneWithRules(kind) {
    const { run, phone, close } = await openApp({}, createPhone({ kind }));
    await run(finishOnboarding(), TRUST_HOME, ON);
    close();
    phone.foreground();
    return phone;
}

test('default rules are never shown as the user’s own', async () => {
    const phone = await closedPhoneWithRules('iphone');
    jest.spyOn(phone.services.storage, 'getItem').mockRejectedValue(new Error('I/O'));
    await renderApp(phone);
    await press(/Rules could not be read/);
    expectText('Your rules could not be read');
    expectNoText('Trusted networks');
});

test('Home says when Android has stopped the watcher', async () => {
    const phone = await closedPhoneWithRules('android');
    phone.stopWatcher(true);
    await renderApp(phone);
    expectText('Rules are not being followed');
});

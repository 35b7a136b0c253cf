import { getStringAsync } from 'expo-clipboard';

import { createPhone } from '../../../test/standIns/phone';
import { expectText, press, renderApp } from '../../../test/support/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.setTimeout(120_000);
jest.useFakeTimers();

test('a clipboard that cannot be read is reported beside the field, and logged', async () => {
    getStringAsync.mockRejectedValue(new Error('Denied'));
    const phone = await renderApp(createPhone());
    for (const name of ['Install DNS configuration', 'Settings', /^Import set-up/, 'Paste']) await press(name);

    expectText(/^Nothing could be pasted/);
    expect(await phone.services.logFile.read()).toContain('Could not read the clipboard');
});

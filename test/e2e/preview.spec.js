import nativeFormat1 from '../fixtures/nativeFormat1.json';
import { expect, test } from './fixtures';

const parsed = (phone, file) => JSON.parse(nativeFormat1[phone].files[file]);

/** The system's DNS setting, as the preview stored it in format 1. */
const FORMAT_1_DNS = {
    iphone: { saved: nativeFormat1.iphone.savedProfile },
    android: {
        host: 'kids.example.net',
        left: 'kids.example.net',
        earlier: 'filter.example.org',
        lastApplied: parsed('android', 'ledger.json').lastApplied,
    },
};

for (const phone of ['iphone', 'android']) {
    test(`a phone that the preview stored in format 1 opens protected, on its own resolver (${phone})`, async ({
        app,
        page,
    }) => {
        const memory = {
            storage: nativeFormat1[phone].storage,
            wish: parsed(phone, 'wish.json'),
            plan: parsed(phone, 'plan.json'),
            snapshot: parsed(phone, 'snapshot.json'),
            dns: FORMAT_1_DNS[phone],
        };
        await page.evaluate(entry => localStorage.setItem(...entry), [`sotto-preview/${phone}/a`, JSON.stringify(memory)]);
        await app.open({ phone });
        await app.expectStatus('go straight to Kids');
        // Its rules need Android's watcher, which has yet to ask for the battery exemption.
        if (phone === 'android') await app.button('Not now').click();

        await app.toggle.click();
        await app.expectStatus(phone === 'android' ? 'filter.example.org' : /^Off/);
    });
}

test('at phone width the panel is folded away until it is asked for', async ({ app }) => {
    await app.start();
    await expect(app.region('Widgets')).toBeHidden();
    await app.panelButton('Simulator').click();
    await expect(app.panel).toContainText('simulated phone and network');
    await expect(app.region('Widgets')).toBeVisible();
});

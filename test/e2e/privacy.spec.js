import { addResolver, rowOf } from './customResolvers';
import { expect, test } from './fixtures';
import { expectOnlyResolverTraffic } from './traffic';

const ACCOUNT_ID = 'ab12cd';
const OWN_ADDRESSES = { iphone: `https://dns.nextdns.io/${ACCOUNT_ID}`, android: `${ACCOUNT_ID}.dns.nextdns.io` };

// When one protocol fails, Sotto tries the same resolver over the other, to tell a blocked port from a dead resolver.
const CLOUDFLARE_HOSTS = ['cloudflare-dns.com', 'one.one.one.one'];

for (const phone of ['iphone', 'android']) {
    test(`unasked, only the active resolver is contacted (${phone})`, async ({ app }) => {
        await app.start({ phone });
        await app.phone('setNetwork', 'cellular');
        await app.phone('foreground');
        await expect(app.text('Cellular')).toBeVisible();
        expect(await app.traffic()).toEqual([]);

        await app.turnOn();
        await app.phone('closeApp');
        await app.button('Open Sotto').click();
        for (const [network, status] of [
            ['portal', 'a sign-in'],
            ['dot-blocked', phone === 'iphone' ? 'Connected' : 'blocks port 853'],
            ['offline', 'No network'],
            ['hijacked', 'Connected'],
        ]) {
            await app.phone('setNetwork', network);
            await app.expectStatus(status);
        }
        await app.toggle.click();
        await app.expectStatus(/^Off/);
        await expectOnlyResolverTraffic(app, CLOUDFLARE_HOSTS);
    });

    test(`an account id shows neither on Home, nor in a widget or an action's reply (${phone})`, async ({ app }) => {
        await app.start({ phone });
        await app.visit('Resolvers');
        await addResolver(app, 'Mine', OWN_ADDRESSES[phone]);
        await rowOf(app, 'Mine').click();
        await app.back();
        await app.turnOn();

        for (const [network, status] of [
            ['cellular', 'Connected'],
            ['portal', 'a sign-in'],
        ]) {
            await app.phone('setNetwork', network);
            await app.expectStatus(status);
            const shown = [
                await app.screen.innerText(),
                await app.phone('widget'),
                await app.phone('runAction', 'getStatus'),
            ];
            for (const text of shown.map(each => JSON.stringify(each))) {
                expect(text).toContain('Mine');
                expect(text).not.toContain(ACCOUNT_ID);
            }
        }
    });
}

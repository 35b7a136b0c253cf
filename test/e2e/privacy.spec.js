import { TOOLS } from '../../src/tools/table';
import { addResolver, rowOf } from './customResolvers';
import { expect, test } from './fixtures';
import { tour } from './tour';

const ACCOUNT_ID = 'ab12cd';
// When DoH fails, as it does behind the portal, an iPhone tries the same resolver over DoT so as to offer that.
const RESOLVER_HOSTS = { iphone: ['cloudflare-dns.com', 'one.one.one.one'], android: ['one.one.one.one'] };
const OWN_ADDRESSES = { iphone: `https://dns.nextdns.io/${ACCOUNT_ID}`, android: `${ACCOUNT_ID}.dns.nextdns.io` };
const INPUTS = { Domain: 'example.org', Host: 'example.org', URL: 'example.org', 'IP address': '9.9.9.9' };

const trafficOf = page => page.evaluate(() => window.phone.traffic);

test.slow();

for (const phone of ['iphone', 'android']) {
    test(`unasked, only the active resolver is contacted (${phone})`, async ({ app, page }) => {
        await app.start({ phone });
        await app.phone('setNetwork', 'cellular');
        await app.phone('foreground');
        await expect(app.text('Cellular')).toBeVisible();
        expect(await trafficOf(page)).toEqual([]);

        await app.turnOn();
        const beforeRelaunch = await trafficOf(page);
        await page.reload();
        for (const [network, status] of [
            ['portal', 'DNS error'],
            ['offline', 'No network'],
            ['hijacked', 'Connected'],
        ]) {
            await app.phone('setNetwork', network);
            await expect(app.status).toContainText(status);
        }
        await tour(app, () => {});
        await app.toggle.click();
        await expect(app.status).toContainText('Off');

        // The OS may ask the network's DNS where the resolver is. That name is all that ever travels in the clear.
        const hosts = RESOLVER_HOSTS[phone];
        const traffic = [...beforeRelaunch, ...(await trafficOf(page))];
        const rest = traffic.filter(({ by, readable }) => by !== 'system' || !hosts.includes(readable));
        expect(new Set(rest.map(({ host }) => host))).toEqual(new Set(hosts));
        expect(rest.filter(({ readable }) => readable)).toEqual([]);
    });

    test(`an account id reaches no History entry, copied result, snapshot or error (${phone})`, async ({ app, page }) => {
        await app.start({ phone });
        await app.visit('Resolvers');
        await addResolver(app, 'Mine', OWN_ADDRESSES[phone]);
        await rowOf(app, 'Mine').click();
        await app.back();
        await app.turnOn();
        const shared = [];

        await app.visit('Tools');
        for (const { name, field } of Object.values(TOOLS)) {
            await app.screen.getByRole('button', { name }).click();
            if (field) await app.field(field.label).fill(INPUTS[field.label]);
            await app.button('Run').click();
            await app.button('Copy').click();
            const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
            await expect.poll(clipboard).toContain(name);
            shared.push(await clipboard());
            await app.back();
        }
        await app.back();

        await app.phone('setNetwork', 'portal');
        await expect(app.status).toContainText('DNS error');
        const { snapshot, storage } = await app.memory();
        expect(JSON.parse(storage['sotto/history']).history).toHaveLength(10);
        shared.push(storage['sotto/history'], JSON.stringify(snapshot), await app.screen.innerText());
        shared.push((await app.phone('runAction', 'getStatus')).message);

        expect(shared.filter(text => text.toLowerCase().includes(ACCOUNT_ID))).toEqual([]);
    });
}

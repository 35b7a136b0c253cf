import { PRESETS } from '~/dns/presets';

import { findBrokenAssumptions } from '../contract';
import { CLOSED, startLab } from './lab';
import { serveOutside, servePortalProbe, servePreset } from './lab/outside';

let lab;
beforeEach(async () => {
    lab = await startLab();
    await serveOutside(lab);
});
afterEach(() => lab?.stop());

test('every assumption holds in the lab', async () => {
    expect(await findBrokenAssumptions(lab.transport)).toEqual({});
});

test('planted mismatches fail the assumptions about them, and no others', async () => {
    lab.network.route(['2620:fe::9'], 443, CLOSED);
    await servePreset(lab, PRESETS[0], 'dot', { '*.root-servers.net': 'A 192.0.2.66' });
    await servePreset(lab, PRESETS[0], 'doh', { '*.is-doh.help.every1dns.net': 'TXT "retired"' });
    await servePreset(lab, PRESETS[1], 'dot', { 'nudity.testcategory.com': 'A 192.0.2.80' });
    await servePreset(lab, PRESETS[2], 'doh', { 'doubleclick.net': 'A 192.0.2.80' });
    await servePortalProbe(lab, 404);

    expect(await findBrokenAssumptions(lab.transport)).toEqual({
        'Cloudflare over DoH is confirmed as encrypted by help.every1dns.net': expect.stringContaining('plain'),
        'Quad9 over DoH answers at the IPv6 address 2620:fe::9': expect.stringContaining('refused'),
        'Cloudflare for Families blocks nudity.testcategory.com, which Cloudflare finds':
            expect.stringContaining('192.0.2.80'),
        'AdGuard DNS blocks doubleclick.net, which Cloudflare finds': expect.stringContaining('Over DoH'),
        'a.root-servers.net is at 198.41.0.4': expect.stringContaining('192.0.2.66'),
        'http://cp.cloudflare.com/generate_204 answers 204': expect.stringContaining('404'),
    });
});

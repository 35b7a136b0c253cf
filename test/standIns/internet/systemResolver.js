import { withCache } from './cache';
import { firstLabel, isAddress } from './names';
import { encryptedResolver, plainResolver } from './resolvers';
import { judge, parseUrl, route } from './route';

export const addressesIn = ({ answers }) => answers.filter(({ type }) => type === 'A').map(({ data }) => data);

/**
 * The OS's own resolver. Like both real ones it fails closed: if its encrypted server cannot be used, nothing is looked up.
 *
 * @returns {(name: string, type: string) =>
 *     { errorCode: 'timeout' | 'refused' | null, roundTripMs: number, answer?: import('./zones').Answer, encrypted?: boolean,
 *     cached?: boolean }}
 */
export function createSystemResolver({ phone, traits, serverFor, checkNames, onTraffic }) {
    const { kind } = phone;
    const failed = { errorCode: 'refused', roundTripMs: 0 };

    function askPlain(name, type) {
        const [address] = traits().dnsServers;
        if (!address) return failed;
        onTraffic({ by: 'system', host: address, port: 53, readable: name });
        const { errorCode, roundTripMs } = route({ host: address, address, port: 53 }, traits());
        return { errorCode, roundTripMs, answer: plainResolver(checkNames, traits())(name, type), encrypted: false };
    }

    /** Android takes no bootstrap IPs. Without them, the server's name is looked up in the clear. */
    function addressesOf(host, bootstrapIps) {
        if (kind === 'iphone' && bootstrapIps.length > 0) return bootstrapIps;
        if (isAddress(host)) return [host];
        const { errorCode, answer } = askPlain(host, 'A');
        return errorCode ? [] : addressesIn(answer);
    }

    function askEncrypted({ protocol, url, serverName, bootstrapIps }, name, type) {
        const { host, port, path } = protocol === 'doh' ? parseUrl(url) : { host: serverName, port: 853 };
        const links = addressesOf(host, bootstrapIps).map(address => route({ host, address, port }, traits()));
        if (links.length === 0) return failed;

        onTraffic({ by: 'system', host, port, readable: null });
        const link = links.find(each => !each.errorCode && judge(each, phone, traits()).trusted);
        if (!link || firstLabel(host) === 'app-only') return { ...failed, errorCode: links[0].errorCode ?? 'refused' };
        const answer = encryptedResolver(checkNames, { ...link, path }, protocol)(name, type);
        return { errorCode: null, roundTripMs: link.roundTripMs, answer, encrypted: true };
    }

    // A VPN's DNS takes over on iOS. On Android, strict Private DNS wins.
    const serverOf = name => (kind === 'iphone' && traits().vpn ? null : serverFor(name));

    function ask(name, type) {
        if (traits().type === 'none') return failed;
        const server = serverOf(name);
        return server ? askEncrypted(server, name, type) : askPlain(name, type);
    }

    /** The cache is emptied when lookups start to take another path. */
    function cacheScope() {
        const { type, ssid, vpn, keepsCache } = traits();
        return keepsCache && type !== 'none' ? null : JSON.stringify([type, ssid, vpn, serverOf('')]);
    }

    // Android lets an app ask for an uncached answer, and Sotto always does.
    return kind === 'iphone' ? withCache(ask, cacheScope) : ask;
}

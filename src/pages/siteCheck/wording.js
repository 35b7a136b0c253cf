const CACHE_NOTE = 'A browser can remember an earlier answer for a few minutes, so close it and try again.';
const HIDDEN_BLOCK = 'Some filters answer this way for a name that they block, so look in its query log too.';

const result = (tone, title, message, ...remedies) => ({ tone, title, message, remedies });

/** How presets block is known. Another resolver's block can look like any answer without an address. */
const noAnswer = ({ isPreset }, title, message) =>
    isPreset ? result('neutral', title, message) : result('neutral', title, `${message} ${HIDDEN_BLOCK}`, 'pause');

/**
 * By `SiteOutcome`, each from the site's name and the resolver. `remedies` are 'allow', 'noExceptions', 'trustWifi', 'pause'
 * and 'retry', the main one first. The screen leaves out those that this phone cannot offer.
 */
export const SITE_RESULTS = {
    blocked: (site, { name }) =>
        result(
            'warning',
            `${name} blocks this site`,
            `Its filter withholds ${site}. Go on only if you trust the site.`,
            'allow',
            'noExceptions',
            'pause',
        ),
    not_blocked: (site, { name }) =>
        result(
            'good',
            `${name} does not block this site`,
            `It gives an address for ${site}. The page may still need another name that is blocked, which a pause would show.`,
            'pause',
        ),
    no_such_name: (site, resolver) =>
        noAnswer(resolver, 'No such name', `${resolver.name} says that ${site} does not exist. Check the spelling.`),
    no_address: (site, resolver) =>
        noAnswer(
            resolver,
            'No site at this name',
            `${resolver.name} has no address for ${site}. Try it with or without “www”.`,
        ),
    lookup_failed: (site, resolver) =>
        noAnswer(
            resolver,
            'The lookup failed',
            `${resolver.name} could not look up ${site}. The site’s own DNS may be broken, so try later.`,
        ),
    resolver_down: (site, { name }) =>
        result(
            'bad',
            `${name} did not answer`,
            'It may be down, or this network may block it. That would affect every site.',
            'retry',
            'pause',
        ),
    local: (site, { name }) =>
        result(
            'warning',
            'This is a local name',
            `Only its own network’s DNS knows ${site}, and this phone asks ${name} instead.`,
            'allow',
            'trustWifi',
            'pause',
        ),
    never_sent: (site, { name }) =>
        result(
            'good',
            'Sotto is not in the way',
            `The phone finds ${site} without ${name}. Check that the device is on this Wi-Fi.`,
        ),
    excepted: (site, { name }) =>
        result(
            'good',
            'This site is allowed',
            `An exception in Rules sends ${site} to the network’s own DNS, and not to ${name}. ${CACHE_NOTE}`,
        ),
    offline: () => result('bad', 'No network connection', 'Connect to Wi-Fi or cellular, then check again.', 'retry'),
};

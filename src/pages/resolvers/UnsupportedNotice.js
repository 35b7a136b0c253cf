import Banner from '~/components/Banner';

const COMMON_URL = /^https:\/\/[^/]+\/(dns-query\/?)?$/;
const DOT_ONLY = 'This phone can use it only that way.';
const PATH_LOST = 'DoT has no path, so if this URL’s path selects your filter or names this device, that is lost.';

/**
 * Says why this phone cannot apply an endpoint. For a DoH server, `overDot` is the test of its host over DoT, which is
 * offered once it has answered.
 */
export default function UnsupportedNotice({ endpoint, reason, overDot, onUseDot }) {
    const { outcome, detail } = overDot?.result ?? {};
    if (outcome === 'pass') {
        return (
            <Banner
                tone={COMMON_URL.test(endpoint.url) ? 'good' : 'warning'}
                title="This server also answers over DoT"
                message={COMMON_URL.test(endpoint.url) ? DOT_ONLY : `${DOT_ONLY} ${PATH_LOST}`}
                actions={[{ label: 'Use DoT', kind: 'tonal', onPress: onUseDot }]}
            />
        );
    }
    const failed = outcome && !overDot.running;
    return (
        <Banner
            title="You can save and test it, but not select it"
            message={failed ? `${reason}\n\nIts host could not be used over DoT. ${detail}` : reason}
            actions={
                overDot
                    ? [{ label: 'Try its host over DoT', kind: 'tonal', loading: overDot.running, onPress: overDot.run }]
                    : []
            }
        />
    );
}

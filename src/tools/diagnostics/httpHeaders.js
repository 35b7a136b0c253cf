import { readUrl, tryReading } from '../input';
import { HIDDEN } from '../report/conceal';
import { fields } from '../report/result';
import { attempt, couldNotAsk } from '../support/failures';
import { BlockedHost, describeBlockedHost, withHostLookup } from '../support/hostLookup';
import { redirectTarget } from '../support/redirects';

const CLASSES = {
    2: { outcome: 'ok', meaning: 'Success' },
    3: { outcome: 'ok', meaning: 'Redirect' },
    4: { outcome: 'warn', meaning: 'Client error' },
    5: { outcome: 'fail', meaning: 'Server error' },
};
const UNUSUAL = { outcome: 'warn', meaning: 'Unusual status' };

// iOS joins repeated headers with commas, so a cookie can also start after one.
const COOKIE_VALUE = /^([^=;]*=)?[^;]*|(,\s*[^=;,\s]+\s*=)[^;]*/g;

function headerField([label, value]) {
    return /^(set-)?cookie2?$/.test(label)
        ? { label, value, redacted: value.replace(COOKIE_VALUE, `$1$2${HIDDEN}`) }
        : { label, value };
}

/** Where a response redirects to, if this tool can be run on that. */
function followableRedirect(response, url) {
    const target = redirectTarget(response, url);
    return /^https?:/.test(target) ? tryReading(readUrl, target).value?.url : undefined;
}

export async function httpHeaders(context, { url, host }) {
    const request = context.lookupClient.fetchHeaders(url, context.timeLeft());
    const { value: response, failure } = await attempt(withHostLookup(context, host, request));
    if (failure instanceof BlockedHost) return describeBlockedHost(host, failure);
    if (failure) return couldNotAsk('that server', 'Domain Certificate')(failure);

    const { status, headers } = response;
    const { outcome, meaning } = CLASSES[Math.floor(status / 100)] ?? UNUSUAL;
    return {
        outcome,
        headline: `HTTP ${status} · ${meaning}`,
        redirect: followableRedirect(response, url),
        sections: headers.length > 0 ? [fields('Headers', headers.map(headerField))] : [],
    };
}

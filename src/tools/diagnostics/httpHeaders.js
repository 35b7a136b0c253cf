import { fields } from '../report/result';
import { blame } from '../support/failures';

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
        ? { label, value, redacted: value.replace(COOKIE_VALUE, '$1$2[hidden]') }
        : { label, value };
}

export async function httpHeaders({ lookupClient, timeLeft }, { url }) {
    const { status, headers } = await lookupClient.fetchHeaders(url, timeLeft()).catch(blame('that server'));
    const { outcome, meaning } = CLASSES[Math.floor(status / 100)] ?? UNUSUAL;
    return {
        outcome,
        headline: `HTTP ${status} · ${meaning}`,
        sections: headers.length > 0 ? [fields('Headers', headers.map(headerField))] : [],
    };
}

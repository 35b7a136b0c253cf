const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

/**
 * The absolute URL that a response redirects to, or null if it names none.
 *
 * @param {{ status: number, headers: [string, string][] }} response
 */
export function redirectTarget({ status, headers }, requestUrl) {
    const location = headers.find(([name]) => name === 'location')?.[1];
    if (!REDIRECT_STATUSES.includes(status) || !location || !URL.canParse(location, requestUrl)) return null;
    return new URL(location, requestUrl).href;
}

/** An HTTP response. Its body is text or bytes. */
export const response = (status, headers, body = '') => ({
    status,
    headers: [['date', new Date().toUTCString()], ...headers],
    body: typeof body === 'string' ? new TextEncoder().encode(body) : body,
});

export const json = (value, type = 'application/json') => response(200, [['content-type', type]], JSON.stringify(value));

export const page = (status, title, headers = []) =>
    response(status, [['content-type', 'text/html; charset=utf-8'], ...headers], `<!doctype html><title>${title}</title>`);

export const redirect = (status, location) => page(status, 'Moved', [['location', location]]);

export const notFound = () => page(404, 'Not found');

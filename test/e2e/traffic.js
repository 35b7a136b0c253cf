import { expect } from './fixtures';

/** The network's DNS may be asked where the resolver is. That name is all that may travel in the clear. */
export async function expectOnlyResolverTraffic(app, hosts) {
    const contacts = (await app.traffic()).filter(({ port, readable }) => port !== 53 || !hosts.includes(readable));
    expect(contacts).not.toEqual([]);
    expect(contacts.filter(({ host, readable }) => readable || !hosts.includes(host))).toEqual([]);
}

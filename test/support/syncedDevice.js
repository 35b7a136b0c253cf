import { setSync } from '~/store/actions/settings';
import { selectCustomResolvers } from '~/store/selectors';

import { createPhone } from '../standIns/phone';
import { playOut } from './clock';
import { startApp } from './startApp';

/** The fields of a synced resolver that both kinds of phone can apply. */
export const resolverNamed = (name, fields) => ({
    name,
    protocol: 'dot',
    serverName: `${name}.example.net`,
    port: 853,
    bootstrapIps: [],
    filtering: 'none',
    synced: true,
    ...fields,
});

/** The real store on a stand-in phone that is signed in to this cloud. It needs Jest's fake timers. */
export async function startDevice(cloud, { sync = true, ...options } = {}) {
    const phone = createPhone({ cloud, latency: 0, ...options });
    let app = await startApp(phone);

    const device = {
        phone,
        syncStore: phone.services.syncStore,
        state: () => app.getState(),
        resolvers: () => selectCustomResolvers(app.getState()),
        names: () => device.resolvers().map(({ name }) => name),
        find: name => device.resolvers().find(resolver => resolver.name === name),
        act: thunk => Promise.all([app.dispatch(thunk), playOut()]),
        async foreground() {
            phone.foreground();
            await playOut();
        },
        async restart() {
            app.stop();
            app = await startApp(phone);
            await playOut();
        },
    };
    await (sync ? device.act(setSync(true)) : playOut());
    return device;
}

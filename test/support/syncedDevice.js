import { deleteResolver, resolverActions, saveAndPublish, saveResolver } from '~/store/actions/resolvers';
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

export const add = (device, name, fields) => device.act(saveResolver(resolverNamed(name, fields)));
export const edit = (device, name, fields) => device.act(saveResolver({ id: device.find(name).id, ...fields }));
export const remove = (device, name) => device.act(deleteResolver(device.find(name).id));

/** A thunk that adds this many resolvers in one write. */
export const addMany = count => (dispatch, getState, services) => {
    const resolvers = Array.from({ length: count }, (_, index) => resolverNamed(`site${index}`));
    return dispatch(saveAndPublish(state => resolverActions(state, resolvers, services)));
};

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
        dispatch: thunk => app.dispatch(thunk),
        /** Settles as the thunk does, once all that it started has played out. */
        async act(thunk) {
            const result = app.dispatch(thunk);
            await playOut();
            return result;
        },
        async runAction(type, name) {
            await Promise.all([phone.runAction(type, name), playOut()]);
            await device.foreground();
        },
        async foreground() {
            phone.foreground();
            await playOut();
        },
        async restart() {
            app.stop();
            [app] = await Promise.all([startApp(phone), playOut()]);
        },
    };
    await (sync ? device.act(setSync(true)) : playOut());
    return device;
}

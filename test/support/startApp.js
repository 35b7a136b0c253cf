import { launch, observePhone } from '~/store/actions/launch';
import { selectStatus } from '~/store/selectors';
import { createStore } from '~/store/store';

/** Launches the real store on a phone's services, as App does. `settled` resolves with the status once there is one. */
export async function startApp({ services }) {
    const store = createStore(services);
    const stop = store.dispatch(observePhone());
    await store.dispatch(launch());

    const settled = () =>
        new Promise(resolve => {
            const unsubscribe = store.subscribe(look);
            function look() {
                const status = selectStatus(store.getState());
                if (status.state === 'checking') return;
                unsubscribe();
                resolve(status);
            }
            look();
        });

    return { ...store, settled, stop };
}

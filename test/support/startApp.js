import { followPhone, launch } from '~/store/actions/launch';
import { selectCheck } from '~/store/selectors';
import { createStore } from '~/store/store';

/** Launches the real store on a phone's services, as App does. `settled` resolves with the verdict once there is one. */
export async function startApp({ services }) {
    const store = createStore(services);
    const stop = store.dispatch(followPhone());
    await store.dispatch(launch());

    const settled = () =>
        new Promise(resolve => {
            const unsubscribe = store.subscribe(look);
            function look() {
                const verdict = selectCheck(store.getState());
                if (verdict.state === 'checking') return;
                unsubscribe();
                resolve(verdict);
            }
            look();
        });

    return { ...store, settled, stop };
}

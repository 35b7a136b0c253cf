import { launch } from '~/store/actions/launch';
import { installConfiguration } from '~/store/actions/protection';
import { save } from '~/store/actions/storage';
import { settingsChanged } from '~/store/reducers/settings';
import { createStore } from '~/store/store';

/** Does with the real store what Onboarding's buttons do: "Install", or "Not now" on a phone that lacks the permission. */
export async function skipOnboarding({ services, memory }) {
    const { dispatch } = createStore(services);
    await dispatch(launch());
    await dispatch(save(settingsChanged({ onboarded: true })));
    if (memory.permission === 'granted') await dispatch(installConfiguration());
}

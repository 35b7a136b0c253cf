import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { launch } from '~/store/actions/launch';
import { save } from '~/store/actions/storage';
import { troubleDismissed } from '~/store/reducers/app';

const SUBJECTS = { data: 'Your saved resolvers and rules', history: 'Your History' };

const MESSAGES = {
    set_aside: 'The data is damaged. Sotto has set a copy aside on this phone, and starts afresh.',
    locked: 'The data is untouched, and nothing is saved over it. If a newer Sotto wrote it, update the app.',
};

/** Tells the user of each stored document that could not be read. */
export default function StorageNotices() {
    const dispatch = useDispatch();
    const troubles = useSelector(state => state.app.troubles);

    return Object.entries(troubles).map(([name, trouble]) => {
        const [label, thunk] = trouble === 'locked' ? ['Try again', launch()] : ['OK', save(troubleDismissed(name))];
        return (
            <Banner
                key={name}
                title={`${SUBJECTS[name]} could not be read`}
                message={MESSAGES[trouble]}
                actions={[{ label, kind: 'tonal', onPress: () => dispatch(thunk).catch(toastFailure) }]}
            />
        );
    });
}

import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { dismissNotices } from '~/store/actions/protection';
import { selectOs } from '~/store/selectors';

const NOTICES = {
    left_unprotected: {
        title: 'This phone was left unprotected',
        message:
            'Sotto was stopped while a pause or a rule had protection off, and could not turn it back on in time. It has done so now.',
    },
    state_rebuilt: {
        title: 'Sotto’s record of the switch was damaged',
        message:
            'It has been set aside, and rebuilt from the phone’s own setting. Check that the resolver below is the one you want.',
    },
};

/** Tells the user what happened to the switch while they were not looking. */
export default function PhoneNotices() {
    const dispatch = useDispatch();
    const notices = useSelector(state => selectOs(state).desired.notices);
    const dismiss = { label: 'OK', kind: 'tonal', onPress: () => dispatch(dismissNotices()).catch(toastFailure) };

    return Object.entries(NOTICES)
        .filter(([name]) => notices.includes(name))
        .map(([name, words]) => <Banner key={name} {...words} actions={[dismiss]} />);
}

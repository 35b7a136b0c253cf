import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { dismissNotices } from '~/store/actions/protection';
import { selectOs } from '~/store/selectors';

const NOTICES = {
    left_unprotected: {
        title: 'This phone was left unprotected',
        message: 'Sotto was stopped while a pause or a rule had protection off, so protection came back late.',
    },
    state_rebuilt: {
        title: 'Check your resolver',
        message: 'Sotto’s record of the switch was damaged, and has been rebuilt from the phone’s own setting.',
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

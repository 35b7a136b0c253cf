import { createSelector } from '@reduxjs/toolkit';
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

const selectPhoneNotices = createSelector([state => selectOs(state).desired.notices], waiting =>
    Object.keys(NOTICES).filter(name => waiting.includes(name)),
);

export const selectPhoneNoticeCount = state => selectPhoneNotices(state).length;

/** Tells the user what happened to the switch while they were not looking. */
export default function PhoneNotices() {
    const dispatch = useDispatch();
    const names = useSelector(selectPhoneNotices);
    const dismiss = { label: 'OK', kind: 'tonal', onPress: () => dispatch(dismissNotices()).catch(toastFailure) };

    return names.map(name => <Banner key={name} {...NOTICES[name]} actions={[dismiss]} />);
}

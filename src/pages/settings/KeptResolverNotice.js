import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { save } from '~/store/actions/storage';
import { changeElsewhereSeen, newNameSeen } from '~/store/reducers/resolvers';
import { selectActiveResolver, selectCustomResolvers } from '~/store/selectors';

const NOTICES = {
    deleted: {
        event: 'was deleted',
        message: 'It is selected here, so this phone keeps a copy, which is no longer synced.',
    },
    readdressed: {
        event: 'got a new address',
        message: 'This phone has taken the new address too. If you rely on its filter, check that it still blocks.',
    },
    unusable: {
        event: 'got a new address',
        message: 'This phone cannot apply that address, so it keeps the old one in a copy that is no longer synced.',
    },
};

const selectActiveNotice = state => NOTICES[selectActiveResolver(state).elsewhere];
const selectRenamed = state => selectCustomResolvers(state).find(({ formerName }) => formerName);

/** Only one is shown at a time. */
export const selectSyncNoticeCount = state => (selectActiveNotice(state) || selectRenamed(state) ? 1 : 0);

function Notice({ seenAction, ...words }) {
    const dispatch = useDispatch();
    const dismiss = () => dispatch(save(seenAction)).catch(toastFailure);
    return <Banner {...words} actions={[{ label: 'OK', kind: 'tonal', onPress: dismiss }]} />;
}

/** Says what sync did to the active resolver, or to a name that an automation may use, so that no filter changes unseen. */
export default function KeptResolverNotice() {
    const active = useSelector(selectActiveResolver);
    const renamed = useSelector(selectRenamed);
    const notice = useSelector(selectActiveNotice);

    if (notice) {
        return (
            <Notice
                title={`${active.name} ${notice.event} on another device`}
                message={notice.message}
                seenAction={changeElsewhereSeen(active.id)}
            />
        );
    }
    if (!renamed) return null;
    return (
        <Notice
            title={`${renamed.formerName} is now called ${renamed.name}`}
            message="Another device has the same resolver under that name. Change any automation that uses the old one."
            seenAction={newNameSeen(renamed.id)}
        />
    );
}

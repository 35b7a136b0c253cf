import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { save } from '~/store/actions/storage';
import { changeElsewhereSeen } from '~/store/reducers/resolvers';
import { selectActiveResolver } from '~/store/selectors';

const NOTICES = {
    deleted: {
        deed: 'was deleted',
        message: 'It is selected here, so this phone keeps a copy, which is no longer synced.',
    },
    readdressed: {
        deed: 'got a new address',
        message: 'This phone has taken the new address too. If you rely on its filter, check that it still blocks.',
    },
    unusable: {
        deed: 'got a new address',
        message: 'This phone cannot apply that address, so it keeps the old one in a copy that is no longer synced.',
    },
};

/** Says what another device did to the active resolver, so that a filter never changes unseen. */
export default function KeptResolverNotice() {
    const dispatch = useDispatch();
    const { id, name, elsewhere } = useSelector(selectActiveResolver);
    const notice = NOTICES[elsewhere];
    if (!notice) return null;

    const dismiss = () => dispatch(save(changeElsewhereSeen(id))).catch(toastFailure);
    return (
        <Banner
            title={`${name} ${notice.deed} on another device`}
            message={notice.message}
            actions={[{ label: 'OK', kind: 'tonal', onPress: dismiss }]}
        />
    );
}

import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { toastFailure } from '~/global/toast';
import { keepResolverInUse } from '~/store/actions/keepInUse';
import { selectActiveResolver, selectOs, selectStatus } from '~/store/selectors';

import { describeInUse } from './inUse';

/** Names the Private DNS that Android is on before the steps replace it, and says so if it has left the phone with no DNS. */
export default function InUseNotice({ turningOff }) {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const { outage, notice } = useSelector(selectStatus);
    const resolver = useSelector(selectActiveResolver);
    const [keeping, setKeeping] = useState(false);

    async function keep() {
        setKeeping(true);
        await dispatch(keepResolverInUse()).catch(toastFailure);
        setKeeping(false);
    }

    if (!os.inUse || os.cause === 'on') return null;
    if (outage) return <Banner tone="bad" title={notice.title} message={notice.message} />;
    if (turningOff) return null;
    return (
        <Banner
            {...describeInUse(os, resolver)}
            actions={[{ label: 'Keep it', kind: 'tonal', loading: keeping, onPress: keep }]}
        />
    );
}

import { useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import { parseBareId } from '~/dns/input/address';
import { isLocalServer } from '~/dns/input/resolverDraft';
import { HOSTED_SERVICES, hostedFilterOf } from '~/dns/providers';
import { addressOf, unsupportedReason } from '~/dns/resolver';
import { selectCapabilities } from '~/store/selectors';

import LocalServerNotice from './LocalServerNotice';
import UnsupportedNotice from './UnsupportedNotice';

const SERVICES_WITH_ACCOUNTS = HOSTED_SERVICES.filter(({ publicProfiles }) => !publicProfiles);

/** What the form says and offers about the address, as soon as it is entered. */
export default function AddressHelp({ draft, endpoint, overDot, onChangeAddress, onUseDot }) {
    const { protocols } = useSelector(selectCapabilities);
    const bareId = parseBareId(draft.address);
    const hosted = endpoint && hostedFilterOf(addressOf(endpoint));
    const unsupported = endpoint && unsupportedReason({ ...endpoint, name: 'this resolver' }, protocols);

    if (bareId) {
        const actions = SERVICES_WITH_ACCOUNTS.map(({ name, url }) => ({
            label: name,
            kind: 'tonal',
            onPress: () => onChangeAddress(url(bareId, '')),
        }));
        return <Banner tone="neutral" title="Whose profile id is this?" actions={actions} />;
    }
    return (
        <>
            {hosted && !hosted.profileId && (
                <Banner
                    title="No profile, so no filter"
                    message={`This address has no profile id, so your filters will not apply. Copy the whole address from your ${hosted.service.name} set-up page.`}
                />
            )}
            {unsupported && (
                <UnsupportedNotice endpoint={endpoint} reason={unsupported} overDot={overDot} onUseDot={onUseDot} />
            )}
            {isLocalServer(draft) && <LocalServerNotice />}
        </>
    );
}

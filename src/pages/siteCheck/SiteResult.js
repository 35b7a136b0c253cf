import { Text } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '~/components/Banner';
import useAnnouncement from '~/components/useAnnouncement';
import { type } from '~/global/theme';
import { toastFailure } from '~/global/toast';
import useRemedies from '~/pages/home/useRemedies';
import { addException, selectExceptionError } from '~/store/actions/rules';
import { selectUsesActiveResolver } from '~/store/actions/siteCheck';
import { selectActiveResolver, selectOs, selectStatus } from '~/store/selectors';

import { SITE_RESULTS } from './wording';

const ALLOW_NOTE = 'If you allow it, every network that you join sees this name, and those under it, when you look them up.';
const NO_EXCEPTIONS_NOTE = 'This phone cannot let one site through. A pause lifts the filter for all of them.';
const TRUST_NOTE = 'To reach it whenever you are there, trust that Wi-Fi in Rules.';
const BY_HAND_NOTE = 'To pause by hand, set Private DNS to Automatic in Settings. Set it back when you are done.';

/** What the check found, with the ways through that this phone has. A way's `note` says what it costs, or why it is closed. */
export default function SiteResult({ site, outcome, onRecheck }) {
    const dispatch = useDispatch();
    const { navigate } = useNavigation();
    const { capabilities, setupDone } = useSelector(selectOs);
    const inUse = useSelector(selectUsesActiveResolver);
    const [pause] = useRemedies(useSelector(selectStatus), ['pause']);
    const { remedies, ...words } = SITE_RESULTS[outcome](site, useSelector(selectActiveResolver));
    const canAllow = capabilities.takesExceptions && remedies.includes('allow');
    const allowError = useSelector(state => canAllow && selectExceptionError(state, site));
    useAnnouncement(words.title);

    const allow = () => dispatch(addException(site)).then(onRecheck, toastFailure);
    const ways = {
        allow:
            canAllow &&
            (allowError ? { note: allowError } : { note: ALLOW_NOTE, action: { label: 'Allow this site', onPress: allow } }),
        noExceptions: !canAllow && { note: NO_EXCEPTIONS_NOTE },
        trustWifi: !canAllow &&
            setupDone && { note: TRUST_NOTE, action: { label: 'Open Rules', onPress: () => navigate('Rules') } },
        pause: inUse && { note: !setupDone && BY_HAND_NOTE, action: pause },
        retry: { action: { label: 'Check again', onPress: onRecheck } },
    };
    const offered = remedies.map(name => ways[name]).filter(Boolean);
    const notes = offered.flatMap(({ note }) => note || []);

    return (
        <Banner {...words} actions={offered.flatMap(({ action }) => (action ? { ...action, kind: 'tonal' } : []))}>
            {notes.length > 0 && <Text style={type.label}>{notes.join(' ')}</Text>}
        </Banner>
    );
}

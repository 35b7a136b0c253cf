import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import Server from 'lucide-react-native/icons/server';
import Signal from 'lucide-react-native/icons/signal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Wrench from 'lucide-react-native/icons/wrench';
import { useDispatch, useSelector } from 'react-redux';

import Badge from '~/components/Badge';
import Banner from '~/components/Banner';
import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import { PROTOCOL_NAMES } from '~/dns/resolver';
import { needsWatcher } from '~/dns/rules/needs';
import { networkLabel, ruleLabel } from '~/dns/rules/wording';
import { colors } from '~/global/theme';
import WatcherPrompt from '~/pages/rules/WatcherPrompt';
import KeptResolverNotice, { selectSyncNoticeCount } from '~/pages/settings/KeptResolverNotice';
import SetupDoneNotice from '~/pages/setup/SetupDoneNotice';
import SiteCheckRow from '~/pages/siteCheck/SiteCheckRow';
import { keepChecking } from '~/store/actions/recheck';
import {
    selectActiveEndpoint,
    selectActiveResolver,
    selectNetwork,
    selectOs,
    selectSettings,
    selectSettingsReadable,
    selectStatus,
} from '~/store/selectors';

import Hero from './Hero';
import PhoneNotices, { selectPhoneNoticeCount } from './PhoneNotices';
import StorageNotices, { selectStorageNoticeCount } from './StorageNotices';
import useRemedies from './useRemedies';

const NETWORK_ICONS = { wifi: Wifi, cellular: Signal, other: EthernetPort, none: WifiOff };

/** Why the user's rules may not be in effect, or null. */
function selectRulesWarning(state) {
    const os = selectOs(state);
    const settings = selectSettings(state);
    if (!selectSettingsReadable(state)) return 'Rules could not be read';
    if (!os.setupDone && needsWatcher(settings, os)) return 'Rules need the one-time permission';
    if (os.watcher === 'stopped') return 'Rules are not being followed';
    return null;
}

const selectNoticeCount = state =>
    (selectStatus(state).notice ? 1 : 0) +
    selectStorageNoticeCount(state) +
    selectPhoneNoticeCount(state) +
    selectSyncNoticeCount(state);

export default function Home({ navigation: { navigate } }) {
    const dispatch = useDispatch();
    const status = useSelector(selectStatus);
    const resolver = useSelector(selectActiveResolver);
    const { protocol } = useSelector(selectActiveEndpoint);
    const network = useSelector(selectNetwork);
    const settings = useSelector(selectSettings);
    const rulesWarning = useSelector(selectRulesWarning);
    const noticeCount = useSelector(selectNoticeCount);
    const remedies = useRemedies(status);
    const { notice } = status;

    useFocusEffect(useCallback(() => dispatch(keepChecking()), [dispatch]));

    return (
        <Screen>
            <Hero status={status} noticeCount={noticeCount} />
            <SetupDoneNotice />
            {notice && (
                <Banner tone={notice.tone ?? status.tone} title={notice.title} message={notice.message} actions={remedies} />
            )}
            <StorageNotices />
            <PhoneNotices />
            <KeptResolverNotice />
            <Card>
                <Row
                    icon={Server}
                    title={resolver.name}
                    badge={<Badge tone="good">{PROTOCOL_NAMES[protocol]}</Badge>}
                    subtitle={resolver.summary ?? 'Custom resolver'}
                    accessibilityHint="Opens Resolvers"
                    testID="resolver-row"
                    onPress={() => navigate('Resolvers')}
                />
                <Row
                    icon={rulesWarning ? TriangleAlert : NETWORK_ICONS[network.type]}
                    iconColor={rulesWarning ? colors.warning : colors.accent}
                    title={networkLabel(network, settings)}
                    subtitle={rulesWarning ?? ruleLabel(settings, network)}
                    accessibilityHint="Opens Rules"
                    testID="network-row"
                    onPress={() => navigate('Rules')}
                />
                <Row
                    icon={Wrench}
                    title="Tools"
                    subtitle="Test this network and look things up"
                    onPress={() => navigate('Tools')}
                />
            </Card>
            <SiteCheckRow />
            <WatcherPrompt />
        </Screen>
    );
}

import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Share from 'lucide-react-native/icons/share';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Zap from 'lucide-react-native/icons/zap';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { copyText } from '~/global/clipboard';
import { toastDone, toastFailure } from '~/global/toast';
import { removeConfiguration } from '~/store/actions/protection';
import { readLog } from '~/store/actions/settings';
import { selectOs } from '~/store/selectors';

import ClearHistoryRow from './ClearHistoryRow';
import ConfirmRow from './ConfirmRow';
import SyncSection from './SyncSection';

function removalWording({ capabilities, setupDone }) {
    if (!capabilities.needsGrant) {
        return {
            subtitle: 'Take Sotto out of iOS Settings',
            message: 'Protection turns off. To turn it on again, you will have to select Sotto in iOS Settings once more.',
        };
    }
    return {
        subtitle: 'Do this before uninstalling, or Android keeps the resolver',
        message: setupDone
            ? 'Protection turns off, and Private DNS goes back to what it was before Sotto.'
            : 'Sotto cannot change Private DNS on this phone. If one of its resolvers is still set, Home shows you how to clear it.',
    };
}

export default function Settings({ navigation }) {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const removal = removalWording(os);

    async function remove() {
        await dispatch(removeConfiguration());
        if (os.setupDone || !os.capabilities.needsGrant) toastDone('DNS configuration removed');
        navigation.popTo('Home');
    }

    return (
        <Screen>
            <SyncSection />
            <Section title="Another phone">
                <Card>
                    <Row
                        icon={Share}
                        title="Share set-up"
                        subtitle="Send your resolvers and rules to an iPhone or an Android"
                        onPress={() => navigation.navigate('ShareSetup')}
                    />
                    <Row
                        icon={ClipboardPaste}
                        title="Import set-up"
                        subtitle="Paste what another phone shared"
                        onPress={() => navigation.navigate('ImportSetup')}
                    />
                </Card>
            </Section>
            <Section title="General">
                <Card>
                    <Row
                        icon={Zap}
                        title="Automation"
                        subtitle="Switch by time, network and more"
                        onPress={() => navigation.navigate('Automation')}
                    />
                    <Row
                        icon={Info}
                        title="About"
                        subtitle="Privacy, and whom Sotto contacts"
                        onPress={() => navigation.navigate('About')}
                    />
                </Card>
            </Section>
            <Section title="On this phone">
                <Card>
                    <ClearHistoryRow />
                    <Row
                        icon={ScrollText}
                        title="Copy log"
                        subtitle="Recent changes and errors, with no resolver address, Wi-Fi name or looked-up name"
                        trailing={null}
                        onPress={() => dispatch(readLog()).then(copyText).catch(toastFailure)}
                    />
                    <ConfirmRow
                        icon={ShieldOff}
                        title="Remove DNS configuration"
                        subtitle={removal.subtitle}
                        question={{
                            title: 'Remove DNS configuration?',
                            message: `${removal.message} Your resolvers and rules stay.`,
                            confirmLabel: 'Remove',
                        }}
                        onConfirm={remove}
                    />
                </Card>
            </Section>
        </Screen>
    );
}

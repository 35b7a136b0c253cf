import Info from 'lucide-react-native/icons/info';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import { useDispatch, useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { toastDone } from '~/global/toast';
import { removeConfiguration } from '~/store/actions/protection';
import { save } from '~/store/actions/storage';
import { historyCleared } from '~/store/reducers/history';
import { selectOs } from '~/store/selectors';

import ConfirmRow from './ConfirmRow';
import SyncSection from './SyncSection';

function removalWording({ setup, canWrite }) {
    if (setup === 'select') {
        return {
            subtitle: 'Take Sotto out of iOS Settings',
            message: 'Protection turns off. To turn it on again, you will have to select Sotto in iOS Settings once more.',
        };
    }
    return {
        subtitle: 'Do this before uninstalling, or Android keeps the resolver',
        message: canWrite
            ? 'Protection turns off, and Private DNS goes back to what it was before Sotto.'
            : 'Sotto cannot change Private DNS on this phone. If one of its resolvers is still set, Home shows you how to clear it.',
    };
}

export default function Settings({ navigation }) {
    const dispatch = useDispatch();
    const os = useSelector(selectOs);
    const runs = useSelector(state => state.history.length);
    const removal = removalWording(os);

    async function clearHistory() {
        await dispatch(save(historyCleared()));
        toastDone('History cleared');
    }

    async function remove() {
        await dispatch(removeConfiguration());
        if (os.canWrite) toastDone('DNS configuration removed');
        navigation.popTo('Home');
    }

    return (
        <Screen>
            <SyncSection />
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
                    <ConfirmRow
                        icon={Trash}
                        title="Clear History"
                        subtitle={`${runs || 'No'} tool ${runs === 1 ? 'run' : 'runs'} stored`}
                        disabled={runs === 0}
                        question={{
                            title: 'Clear History?',
                            message: 'The results of all tool runs are erased from this phone.',
                            confirmLabel: 'Clear',
                        }}
                        onConfirm={clearHistory}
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

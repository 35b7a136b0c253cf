import { StyleSheet, Text, View } from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { PRESETS } from '~/dns/presets';
import { PROBE_NAME } from '~/dns/probe';
import { endpointOf, peerOf } from '~/dns/resolver';
import { space, type } from '~/global/theme';
import { selectApplication, selectCapabilities } from '~/store/selectors';
import { HOSTS } from '~/tools/hosts';

import NetworkSees from './NetworkSees';

const PROMISES = [
    { icon: EyeOff, title: 'Sotto collects no data', subtitle: 'It has no server, account, analytics or advertising.' },
    {
        icon: Route,
        title: 'Your lookups never pass through it',
        subtitle: 'The phone sends them straight to your resolver, whose operator can see them.',
    },
    {
        icon: Smartphone,
        title: 'Your settings, History and log stay on this phone',
        subtitle: 'They leave it only if you sync, share or copy them.',
    },
];

const CHECKS = [
    {
        title: 'Your resolver',
        subtitle: `While protection is on, Sotto asks it for ${PROBE_NAME}: after each change, and every 30 seconds on Home and a few other screens. After an error it asks every 5 seconds, over both DoH and DoT.`,
    },
    {
        title: 'The phone’s own DNS',
        subtitle: `To see how lookups travel, Sotto has the phone look up test names under ${PROBE_NAME} and root-servers.net.`,
    },
    {
        title: 'The network’s DNS, if lookups fail',
        subtitle: 'Sotto repeats the unencrypted query by which the phone finds your resolver’s address.',
    },
];

const hostsOf = (preset, protocols) => [...new Set(protocols.map(protocol => peerOf(endpointOf(preset, protocol)).host))];

export default function About({ navigation }) {
    const { version } = useSelector(selectApplication);
    const { protocols } = useSelector(selectCapabilities);

    return (
        <Screen>
            <View style={styles.masthead}>
                <Text style={type.display}>Sotto</Text>
                <Text style={type.note}>Version {version}</Text>
            </View>
            <Card>
                {PROMISES.map(promise => (
                    <Row key={promise.title} {...promise} />
                ))}
                <Row icon={FileText} title="Privacy policy" onPress={() => navigation.navigate('PrivacyPolicy')} />
            </Card>
            <NetworkSees />
            <Section title="Contacted automatically" note="Only while Sotto is open.">
                <Card>
                    {CHECKS.map(check => (
                        <Row key={check.title} {...check} />
                    ))}
                </Card>
            </Section>
            <Section title="Contacted when you run a tool">
                <Card>
                    {Object.values(HOSTS).map(({ host, operator, when }) => (
                        <Row key={host} title={host} subtitle={when}>
                            <Text style={type.note}>Operator: {operator}</Text>
                        </Row>
                    ))}
                </Card>
            </Section>
            <Section title="Contacted when you select or test them" note="The same goes for the resolvers that you add.">
                <Card>
                    {PRESETS.map(preset => (
                        <Row key={preset.id} title={preset.name} subtitle={hostsOf(preset, protocols).join(', ')} />
                    ))}
                </Card>
            </Section>
        </Screen>
    );
}

const styles = StyleSheet.create({
    masthead: { alignItems: 'center', paddingVertical: space.sm },
});

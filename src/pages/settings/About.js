import { StyleSheet, Text, View } from 'react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Route from 'lucide-react-native/icons/route';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { PRESETS } from '~/dns/presets';
import { endpointOf, peerOf } from '~/dns/resolver';
import { space, type } from '~/global/theme';
import { selectApplication, selectCapabilities } from '~/store/selectors';
import { HOSTS } from '~/tools/hosts';

const PROMISES = [
    { icon: EyeOff, title: 'Sotto collects no data', subtitle: 'It has no server, account, analytics or advertising.' },
    {
        icon: Route,
        title: 'Your lookups never pass through it',
        subtitle: 'The phone sends them straight to your resolver, whose operator can see them.',
    },
    {
        icon: Smartphone,
        title: 'History and Wi-Fi names stay on this phone',
        subtitle: 'Only the custom resolvers that you choose go to your own cloud account.',
    },
];

const hostsOf = (preset, protocols) => [...new Set(protocols.map(protocol => peerOf(endpointOf(preset, protocol)).host))];

export default function About() {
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
            </Card>
            <Section title="Contacted automatically">
                <Card>
                    <Row
                        title="Your resolver, and nobody else"
                        subtitle="While protection is on, Sotto checks it by looking up two test names: when you open the app, change a setting or join a network."
                    />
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

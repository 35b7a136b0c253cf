import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { describeExceptions } from '~/dns/rules/wording';
import { selectOs } from '~/store/selectors';

/** The exceptions that the phone has been given, if there are any. */
export default function ExceptionsInUse() {
    const { navigate } = useNavigation();
    const groups = describeExceptions(useSelector(state => selectOs(state).desired.rules));
    if (groups.length === 0) return null;

    return (
        <Section title="Not encrypted" note="These exceptions go to the network’s own DNS, which can read them.">
            <Card>
                {groups.map(({ title, detail }) => (
                    <Row
                        key={title}
                        title={title}
                        subtitle={detail}
                        accessibilityHint="Opens Rules"
                        onPress={() => navigate('Rules')}
                    />
                ))}
            </Card>
        </Section>
    );
}

import { useSelector } from 'react-redux';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { selectOs } from '~/store/selectors';

/** What Sotto does not hide. The exceptions are those that the phone was last given, each by name. */
export default function NetworkSees() {
    const rules = useSelector(state => selectOs(state).desired.rules);
    const excepted = (rules ?? []).flatMap(rule => rule.exceptions ?? []);

    return (
        <Section title="What the network still sees">
            <Card>
                <Row title="Where you connect" subtitle="Each address, often the site’s name, and which resolver you use." />
                <Row
                    title="Lookups while you are unprotected"
                    subtitle="That is while Sotto is off or paused, and on networks that your rules leave out."
                />
                {excepted.length > 0 && (
                    <Row
                        title="Lookups of your exceptions"
                        subtitle={`Names under these domains go unencrypted and unfiltered: ${excepted.join(', ')}. You can change them in Rules.`}
                    />
                )}
            </Card>
        </Section>
    );
}

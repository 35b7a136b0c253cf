import { Text, View } from 'react-native';
import { toUnicode } from 'punycode/punycode.js';

import Card from '~/components/Card';
import Section from '~/components/Section';
import SwitchRow from '~/components/SwitchRow';
import { DOMAIN_LIST } from '~/dns/input/rulesDraft';
import { CARRIER_DOMAINS, LOCAL_DOMAINS } from '~/dns/rules/exceptions';
import { type } from '~/global/theme';

import ListedItems from './ListedItems';
import ListField from './ListField';

const OWN_TITLE = 'Your own exceptions';

/** An international name as it is written. A label can start like Punycode without being valid Punycode. */
function writtenForm(domain) {
    try {
        return domain.includes('xn--') ? toUnicode(domain) : null;
    } catch (error) {
        if (error instanceof RangeError) return null;
        throw error;
    }
}

export function ExceptionSwitches({ exceptCarrier, exceptLocal, onChange }) {
    return (
        <Section title="Exceptions" note={`The carrier services are ${CARRIER_DOMAINS.join(', ')}.`}>
            <Text style={type.note}>These names go to the network’s own DNS, unencrypted and without your filter.</Text>
            <Card>
                <SwitchRow
                    title="Carrier services"
                    subtitle="Without this, visual voicemail and Wi-Fi calling can stop with no warning."
                    value={exceptCarrier}
                    onChange={value => onChange({ exceptCarrier: value })}
                />
                <SwitchRow
                    title="Local names"
                    subtitle={`For devices on your network: ${LOCAL_DOMAINS.map(domain => `.${domain}`).join(', ')}`}
                    value={exceptLocal}
                    onChange={value => onChange({ exceptLocal: value })}
                />
            </Card>
        </Section>
    );
}

export function ExceptionList({ ref, list, error, onChange }) {
    return (
        <View ref={ref} collapsable={false} role="group" aria-label={OWN_TITLE}>
            <Section title={OWN_TITLE}>
                <ListField
                    kind={DOMAIN_LIST}
                    list={list}
                    label="Domains or links"
                    hint="A domain covers every name under it."
                    error={error}
                    keyboardType="url"
                    onChange={onChange}
                />
                <ListedItems items={list.items} noteFor={writtenForm} onChange={onChange} />
            </Section>
        </View>
    );
}

export function NoExceptions() {
    return (
        <Section
            title="Exceptions"
            note="Android sends every lookup to the one resolver, so it has no exceptions. To reach a name that only one Wi-Fi knows, such as nas.lan, trust that Wi-Fi."
        />
    );
}

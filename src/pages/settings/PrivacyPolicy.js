import { Text } from 'react-native';

import Screen from '~/components/Screen';
import Section from '~/components/Section';
import { type } from '~/global/theme';

import policy from './privacyPolicyText.json';

/** `npm run policy` writes PRIVACY_POLICY.md from the same text. */
export default function PrivacyPolicy() {
    return (
        <Screen>
            <Text style={type.body}>{policy.lead}</Text>
            {policy.sections.map(({ title, paragraphs }) => (
                <Section key={title} title={title}>
                    {paragraphs.map(paragraph => (
                        <Text key={paragraph} style={type.body}>
                            {paragraph}
                        </Text>
                    ))}
                </Section>
            ))}
        </Screen>
    );
}

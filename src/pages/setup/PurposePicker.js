import { useWindowDimensions } from 'react-native';
import Check from 'lucide-react-native/icons/check';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { colors, size } from '~/global/theme';

const QUESTION = 'What do you want it for?';

/** Picks a resolver by what it is for. `value` is its id. */
export default function PurposePicker({ purposes, value, onChange }) {
    // On a small phone each row has one line, so that the last purpose is not hidden behind the buttons.
    const compact = useWindowDimensions().height < 640;
    const chosen = purposes.find(({ resolver }) => resolver.id === value);
    const whoAnswers = `${chosen.resolver.name} will be your resolver: it answers your lookups, and so sees them.`;

    return (
        <Section title={QUESTION} note={`${whoAnswers} ${chosen.note ?? 'You can change it later, or add your own.'}`}>
            <Card role="radiogroup" aria-label={QUESTION}>
                {purposes.map(({ title, icon, resolver }) => (
                    <Row
                        key={title}
                        role="radio"
                        aria-checked={resolver.id === value}
                        icon={icon}
                        title={title}
                        subtitle={!compact && resolver.name}
                        trailing={resolver.id === value && <Check size={size.icon} color={colors.accent} />}
                        onPress={() => onChange(resolver.id)}
                    />
                ))}
            </Card>
        </Section>
    );
}

import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';

import Card from '~/components/Card';
import Row from '~/components/Row';
import Section from '~/components/Section';
import { MODE_WORDS } from '~/dns/rules/wording';
import { colors, size } from '~/global/theme';

const TITLE = 'Where protection applies';
const ICONS = { always: Globe, wifi: Wifi, cellular: Signal, ssids: ListChecks };

export default function ModePicker({ value, onChange }) {
    return (
        <Section title={TITLE}>
            <Card role="radiogroup" aria-label={TITLE}>
                {Object.entries(MODE_WORDS).map(([mode, { title }]) => (
                    <Row
                        key={mode}
                        role="radio"
                        aria-checked={mode === value}
                        icon={ICONS[mode]}
                        title={title}
                        trailing={mode === value && <Check size={size.icon} color={colors.accent} />}
                        onPress={() => onChange(mode)}
                    />
                ))}
            </Card>
        </Section>
    );
}

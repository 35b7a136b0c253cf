import { StyleSheet, Text, View } from 'react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useSelector } from 'react-redux';

import Button from '~/components/Button';
import { colors, radius, size, space, tones, type } from '~/global/theme';
import { selectActiveResolver, selectStatus } from '~/store/selectors';

import useRemedies from './useRemedies';

const ICONS = { checking: CircleDashed, connected: ShieldCheck, error: ShieldAlert, off: ShieldOff };

const NEXT_STEPS = { off: ['turnOn'], off_other_dns: ['turnOn'] };

function lineFor({ cause, headline, summary }, name) {
    const brief = {
        checking: `Checking ${name}…`,
        connected: `Connected to ${name}`,
        off: 'Protection is off',
    };
    return brief[cause] ?? `${headline}. ${summary}`;
}

/** Home's status in one line, with its first way out, for screens that change it. */
export default function StatusLine() {
    const status = useSelector(selectStatus);
    const { name } = useSelector(selectActiveResolver);
    const [remedy] = useRemedies(status, NEXT_STEPS[status.cause]);
    const Icon = ICONS[status.state];
    const { ink, wash } = tones[status.tone];

    return (
        <View style={[styles.box, status.tone !== 'neutral' && { backgroundColor: wash }]}>
            <View role="status" aria-live="polite" style={styles.line}>
                <View>
                    <Icon size={size.icon} color={ink} />
                </View>
                <Text style={styles.text}>{lineFor(status, name)}</Text>
            </View>
            {remedy && (
                <Button kind="tonal" onPress={remedy.onPress}>
                    {remedy.label}
                </Button>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        gap: space.md,
        borderRadius: radius.card,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        backgroundColor: colors.surface,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    text: { ...type.label, flex: 1, minWidth: 0 },
});

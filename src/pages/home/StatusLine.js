import { StyleSheet, Text, View } from 'react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CirclePause from 'lucide-react-native/icons/circle-pause';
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

/** The words to stress, and any that follow them. */
function wordsFor({ cause, headline, summary, notice }, name) {
    const brief = {
        checking: `Checking ${name}…`,
        connected: `Connected to ${name}`,
        off: 'Protection is off',
    };
    if (brief[cause]) return { lead: brief[cause], rest: '' };

    // The button for location does not name it, so the notice's message has to.
    const asksForLocation = notice?.remedies[0] === 'allowLocation';
    return { lead: `${headline}. `, rest: asksForLocation ? notice.message : summary };
}

/** Home's status in one line, with its first way out. `omitRemedy` names one for which the screen has its own button. */
export default function StatusLine({ omitRemedy }) {
    const status = useSelector(selectStatus);
    const { name } = useSelector(selectActiveResolver);
    const paused = status.cause.startsWith('paused');
    const remedyNames = NEXT_STEPS[status.cause] ?? status.notice?.remedies ?? (paused ? ['resume'] : []);
    const offered = remedyNames.filter(each => each !== omitRemedy);
    const [remedy] = useRemedies(status, offered);
    const Icon = paused ? CirclePause : ICONS[status.state];
    const { lead, rest } = wordsFor(status, name);
    const { ink, wash } = tones[status.tone];

    return (
        <View style={[styles.box, status.tone !== 'neutral' && { backgroundColor: wash }]}>
            <View role="status" aria-live="polite" style={styles.line}>
                <View>
                    <Icon size={size.icon} color={ink} />
                </View>
                <Text style={styles.text}>
                    <Text style={type.label}>{lead}</Text>
                    {rest}
                </Text>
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
    text: { ...type.note, color: colors.text, flex: 1, minWidth: 0 },
});

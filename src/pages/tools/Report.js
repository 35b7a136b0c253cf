import { useLayoutEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';

import Banner from '~/components/Banner';
import IconButton from '~/components/IconButton';
import { copyText } from '~/global/clipboard';
import { colors, radius, size, space, tones, type } from '~/global/theme';
import { CUT_NOTICE, formatReport } from '~/tools/report/text';
import { formatMs } from '~/tools/report/wording';

import { OUTCOMES } from './outcomes';
import Sections from './Sections';

/** A finished run, with its children beneath the summary. While it is shown, the header's Copy button copies `concealed`. */
export default function Report({ report: { result, durationMs }, concealed, children }) {
    const navigation = useNavigation();
    const { icon: Icon, tone, word } = OUTCOMES[result.outcome];

    useLayoutEffect(() => {
        const copy = () => copyText(formatReport(concealed));
        navigation.setOptions({ headerRight: () => <IconButton icon={Copy} label="Copy" onPress={copy} /> });
        return () => navigation.setOptions({ headerRight: undefined });
    }, [navigation, concealed]);

    return (
        <>
            <View accessible testID="summary" style={[styles.summary, { backgroundColor: tones[tone].wash }]}>
                <View>
                    <Icon size={size.icon} color={tones[tone].ink} />
                </View>
                <View style={styles.words}>
                    <Text style={styles.headline}>{result.headline}</Text>
                    {result.detail ? <Text style={styles.detail}>{result.detail}</Text> : null}
                    <Text style={[type.badge, { color: tones[tone].ink }]}>
                        {word} · took {formatMs(durationMs)}
                    </Text>
                </View>
            </View>
            {children}
            {result.cut && <Banner tone="neutral" title={CUT_NOTICE} message="Run the tool again to see all of it." />}
            <Sections sections={result.sections} />
        </>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', gap: space.lg, padding: space.lg, borderRadius: radius.card },
    words: { flex: 1, gap: space.xs },
    headline: { ...type.body, fontWeight: '500' },
    detail: { ...type.note, color: colors.text, opacity: 0.85 },
});

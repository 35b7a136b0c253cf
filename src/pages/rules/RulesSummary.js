import { Text, View } from 'react-native';
import { useSelector } from 'react-redux';

import { explainRules } from '~/dns/rules/wording';
import { tones, type } from '~/global/theme';
import { selectStatus, selectStatusInputs } from '~/store/selectors';

/** What the rules in the form mean on this network. */
export default function RulesSummary({ settings }) {
    const status = useSelector(selectStatus);
    const { sentence, now } = explainRules(settings, useSelector(selectStatusInputs), status);
    return (
        <View role="status" aria-live="polite">
            <Text style={type.label}>{sentence}</Text>
            {now && <Text style={[type.note, { color: tones[status.tone].ink }]}>{now}</Text>}
        </View>
    );
}

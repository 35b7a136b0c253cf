import { StyleSheet, Text, View } from 'react-native';

import { colors, space, type } from '~/global/theme';

/** The heading of a set of steps, and what they are for. */
export default function Intro({ title, lead }) {
    return (
        <View style={styles.intro}>
            <Text role="heading" aria-level={2} style={type.title}>
                {title}
            </Text>
            <Text style={styles.lead}>{lead}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { gap: space.sm },
    lead: { ...type.body, color: colors.muted },
});

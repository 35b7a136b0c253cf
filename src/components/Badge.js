import { StyleSheet, Text, View } from 'react-native';

import { radius, tones, type } from '~/global/theme';

/** A word on a tinted ground. Paper's Badge is a counter of fixed height, which cuts large text short. */
export default function Badge({ tone = 'neutral', children }) {
    const { ink, wash } = tones[tone];
    return (
        <View style={[styles.badge, { backgroundColor: wash }]}>
            <Text style={[type.badge, { color: ink }]}>{children}</Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { borderRadius: radius.badge, paddingHorizontal: 7, paddingVertical: 1 },
});

import { StyleSheet, View } from 'react-native';

import { colors, radius } from '~/global/theme';

import Row from './Row';

/** A setting that is on or off. The whole row is the control, so the switch at its end is only drawn. */
export default function SwitchRow({ value, onChange, ...props }) {
    const track = (
        <View style={[styles.track, value && styles.trackOn, props.disabled && styles.disabled]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
    );
    return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={track} {...props} />;
}

const styles = StyleSheet.create({
    track: { width: 48, padding: 4, borderRadius: radius.round, backgroundColor: colors.raised },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.muted },
    thumbOn: { backgroundColor: colors.onAccent },
    disabled: { opacity: 0.4 },
});

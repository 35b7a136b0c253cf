import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import Row from './Row';

/** A setting that is on or off. The whole row is the control, so the switch at its end takes no touch or focus. */
export default function SwitchRow({ value, onChange, ...props }) {
    const indicator = (
        <View aria-hidden inert style={styles.indicator}>
            <Switch value={value} disabled={props.disabled} />
        </View>
    );
    return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

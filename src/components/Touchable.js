import { TouchableRipple } from 'react-native-paper';

import { singleTap } from './DoubleTapGuard';

/** Paper's TouchableRipple, on which a double tap counts once. */
export default function Touchable({ onPress, ...props }) {
    return <TouchableRipple onPress={onPress && singleTap(onPress)} {...props} />;
}

import { Image } from 'react-native';

import icon from '../../assets/icon.png';

export default function AppIcon({ size }) {
    return <Image source={icon} alt="" style={{ width: size, height: size, borderRadius: size / 4 }} />;
}

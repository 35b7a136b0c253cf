import SettingsIcon from 'lucide-react-native/icons/settings';

import IconButton from '~/components/IconButton';

import Home from './Home';
import HowWeKnow from './HowWeKnow';
import Onboarding from './Onboarding';
import Pause from './Pause';
import Setup from './Setup';

const homeOptions = ({ navigation }) => ({
    title: 'Sotto',
    headerLeft: null,
    headerRight: () => <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />,
});

export const routes = [
    { name: 'Home', component: Home, options: homeOptions },
    { name: 'Onboarding', component: Onboarding, options: { title: 'Sotto', headerShown: false } },
    { name: 'Setup', component: Setup, options: { title: 'DNS setting' } },
    { name: 'Pause', component: Pause, options: { title: 'Pause protection' } },
    { name: 'HowWeKnow', component: HowWeKnow, options: { title: 'How we know' } },
];

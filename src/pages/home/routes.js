import { StackActions } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';

import IconButton from '~/components/IconButton';
import SiteCheck from '~/pages/siteCheck/SiteCheck';

import Home from './Home';
import HowWeKnow from './HowWeKnow';
import Pause from './Pause';

const homeOptions = ({ navigation }) => ({
    title: 'Sotto',
    headerLeft: null,
    headerRight: () => <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigation.navigate('Settings')} />,
});

export const routes = [
    { name: 'Home', component: Home, options: homeOptions },
    { name: 'Pause', component: Pause, options: { title: 'Pause protection' } },
    { name: 'HowWeKnow', component: HowWeKnow, options: { title: 'How we know' } },
    { name: 'SiteCheck', component: SiteCheck, options: { title: 'A site won’t open?' } },
];

// Any web page can fire a link, so a link opens a screen and does no more.
export const linking = {
    prefixes: ['sotto://'],
    config: { screens: { Home: 'home' } },
    // The default action would put a second Home on top of the open screen.
    getActionFromState: () => StackActions.popTo('Home'),
};

import Clock from 'lucide-react-native/icons/clock';

import IconButton from '~/components/IconButton';
import { TOOLS } from '~/tools/table';

import History from './History';
import PastRun from './PastRun';
import Tool from './Tool';
import Tools from './Tools';

const gridOptions = ({ navigation }) => ({
    title: 'Tools',
    headerRight: () => <IconButton icon={Clock} label="History" onPress={() => navigation.navigate('History')} />,
});

const toolOptions = ({ route }) => ({ title: TOOLS[route.params.tool].name });

export const routes = [
    { name: 'Tools', component: Tools, options: gridOptions },
    { name: 'Tool', component: Tool, options: toolOptions },
    { name: 'History', component: History, options: { title: 'History' } },
    { name: 'PastRun', component: PastRun, options: toolOptions },
];

import ResolverForm from './ResolverForm';
import Resolvers from './Resolvers';

const formOptions = ({ route }) => ({ title: route.params?.id ? 'Edit resolver' : 'Add resolver' });

export const routes = [
    { name: 'Resolvers', component: Resolvers, options: { title: 'Resolvers' } },
    { name: 'ResolverForm', component: ResolverForm, options: formOptions },
];

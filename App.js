import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider, useDispatch, useSelector } from 'react-redux';

import Breakdown from '~/components/Breakdown';
import ErrorBoundary from '~/components/ErrorBoundary';
import IconButton from '~/components/IconButton';
import Overlays from '~/components/Overlays';
import { colors, navigationTheme, paperTheme, space, type } from '~/global/theme';
import { toastDone, toastFailure } from '~/global/toast';
import { routes as home } from '~/pages/home/routes';
import { routes as resolvers } from '~/pages/resolvers/routes';
import LocationDisclosure from '~/pages/rules/LocationDisclosure';
import { routes as rules } from '~/pages/rules/routes';
import { routes as settings } from '~/pages/settings/routes';
import { routes as setup } from '~/pages/setup/routes';
import { routes as tools } from '~/pages/tools/routes';
import { launch, logError, observePhone } from '~/store/actions/launch';
import { setProtection } from '~/store/actions/protection';
import { createStore } from '~/store/store';

preventAutoHideAsync();

const Stack = createStackNavigator();
const routes = [...home, ...setup, ...resolvers, ...rules, ...tools, ...settings];

const screenOptions = {
    cardStyle: { flex: 1 },
    headerShadowVisible: false,
    headerTitleAlign: 'left',
    headerTitleStyle: { ...type.title, fontFamily: 'System' },
    headerLeftContainerStyle: { paddingLeft: space.xs },
    headerRightContainerStyle: { paddingRight: space.sm },
    headerLeft: ({ canGoBack, onPress }) => canGoBack && <IconButton icon={ArrowLeft} label="Back" onPress={onPress} />,
};

function Navigator({ linking, onTurnOff }) {
    const dispatch = useDispatch();
    const phase = useSelector(state => state.app.phase);
    const onboarded = useSelector(state => state.settings.onboarded);

    useEffect(() => {
        if (phase !== 'loading') hideSplash();
    }, [phase]);

    if (phase === 'loading') return null;
    if (phase === 'failed') return <Breakdown onRetry={() => dispatch(launch())} onTurnOff={onTurnOff} />;
    return (
        <NavigationContainer theme={navigationTheme} linking={onboarded ? linking : undefined}>
            <Stack.Navigator initialRouteName={onboarded ? 'Home' : 'Onboarding'} screenOptions={screenOptions}>
                {routes.map(route => (
                    <Stack.Screen key={route.name} {...route} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}

/** @param {{ services: import('~/services/device').Services, linking?: object }} props */
export default function App({ services, linking }) {
    const [store] = useState(() => createStore(services));

    useEffect(() => {
        store.dispatch(launch());
        return store.dispatch(observePhone());
    }, [store]);

    const turnOff = () => store.dispatch(setProtection(false)).then(() => toastDone('Protection is off'), toastFailure);

    return (
        <GestureHandlerRootView style={styles.root}>
            <StatusBar barStyle="light-content" />
            <Provider store={store}>
                <PaperProvider theme={paperTheme}>
                    <ErrorBoundary onError={error => store.dispatch(logError('A screen failed', error))} onTurnOff={turnOff}>
                        <Navigator linking={linking} onTurnOff={turnOff} />
                    </ErrorBoundary>
                    <LocationDisclosure />
                    <Overlays />
                </PaperProvider>
            </Provider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });

import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {createNavigationTheme} from '../design-system/libraryThemes';
import {useTheme} from '../design-system/useTheme';
import {AboutPage} from '../page/AboutPage/AboutPage';
import {EditorPage} from '../page/EditorPage/EditorPage';
import {ExportPage} from '../page/ExportPage/ExportPage';
import {ImportPage} from '../page/ImportPage/ImportPage';
import {LibraryPage} from '../page/LibraryPage/LibraryPage';
import {PaywallPage} from '../page/PaywallPage/PaywallPage';
import {ReaderPage} from '../page/ReaderPage/ReaderPage';
import {RsvpPage} from '../page/RsvpPage/RsvpPage';
import {SettingsPage} from '../page/SettingsPage/SettingsPage';
import {useStores} from '../store/AppContext';
import {useEntitlementChecks} from '../store/useEntitlementChecks';
import type {StackParamList, TabParamList} from './routes';
import {TabBar} from './TabBar';
import {useIncomingShares} from './useIncomingShares';
import {useInterstitialOnReaderExit} from './useInterstitialOnReaderExit';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Library" component={LibraryPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const isMotionReduced = useReducedMotion();
  const {recoveredDraft} = useStores();
  useEntitlementChecks();
  useIncomingShares(navigationRef);
  useInterstitialOnReaderExit(navigationRef);

  const initialState = recoveredDraft
    ? {routes: [{name: 'Tabs'}, {name: 'Editor', params: {recoveredDraft}}]}
    : undefined;
  const fadeOptions = {animation: isMotionReduced ? 'none' : 'fade'} as const;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation: isMotionReduced ? 'none' : 'default'}}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Import" component={ImportPage} options={fadeOptions} />
        <Stack.Screen name="Editor" component={EditorPage} />
        <Stack.Screen name="Reader" component={ReaderPage} />
        <Stack.Screen name="Rsvp" component={RsvpPage} options={fadeOptions} />
        <Stack.Screen name="Export" component={ExportPage} options={fadeOptions} />
        <Stack.Screen name="Paywall" component={PaywallPage} />
        <Stack.Screen name="About" component={AboutPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

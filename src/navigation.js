import { DefaultTheme, NavigationContainer, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';
import { useIsSignedIn, useServices } from './hooks/useServices.js';
import DisplayScreen from './screens/DisplayScreen.js';
import EventScreen from './screens/EventScreen.js';
import EventsScreen from './screens/EventsScreen.js';
import HomeScreen from './screens/HomeScreen.js';
import ImportScreen from './screens/ImportScreen.js';
import LeagueScreen from './screens/LeagueScreen.js';
import LeaguesScreen from './screens/LeaguesScreen.js';
import PairScreen from './screens/PairScreen.js';
import PresentScreen from './screens/PresentScreen.js';
import QuestionsScreen from './screens/QuestionsScreen.js';
import RemoteScreen from './screens/RemoteScreen.js';
import ScoringScreen from './screens/ScoringScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import ShareScreen from './screens/ShareScreen.js';
import SignInScreen from './screens/SignInScreen.js';
import TeamsScreen from './screens/TeamsScreen.js';
import { colors } from './theme.js';

/** Each screen's path under /app/, and its name in the browser's tab. Its code first runs as it opens. */
const SIGNED_IN = {
  Home: { path: '', title: 'Home', getComponent: () => HomeScreen },
  Events: { path: 'events', title: 'Events', getComponent: () => EventsScreen },
  Event: { path: 'events/:eventId', title: 'Event', getComponent: () => EventScreen },
  Scoring: { path: 'events/:eventId/scoring', title: 'Scoring', getComponent: () => ScoringScreen },
  Remote: { path: 'events/:eventId/remote', title: 'Remote', getComponent: () => RemoteScreen },
  Present: { path: 'events/:eventId/present', title: 'Presenting', getComponent: () => PresentScreen },
  Share: { path: 'events/:eventId/share', title: 'Share results', getComponent: () => ShareScreen },
  Pair: { path: 'pair/:code', title: 'Pair a display', getComponent: () => PairScreen },
  Leagues: { path: 'leagues', title: 'Leagues', getComponent: () => LeaguesScreen },
  League: { path: 'leagues/:leagueId', title: 'League', getComponent: () => LeagueScreen },
  Teams: { path: 'teams', title: 'Teams', getComponent: () => TeamsScreen },
  Questions: { path: 'questions', title: 'Questions', getComponent: () => QuestionsScreen },
  Import: { path: 'questions/import', title: 'Import questions', getComponent: () => ImportScreen },
  Settings: { path: 'settings', title: 'Settings', getComponent: () => SettingsScreen },
};
const SIGNED_OUT = { SignIn: { path: 'sign-in', title: 'Sign in', getComponent: () => SignInScreen } };
const ANYONE = { Display: { path: 'tv', title: 'Display', getComponent: () => DisplayScreen } };

const PATHS = Object.fromEntries(
  Object.entries({ ...SIGNED_IN, ...SIGNED_OUT, ...ANYONE }).map(([name, { path }]) => [name, path]),
);

const Stack = createNativeStackNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.backdrop[0] } };
const documentTitle = { formatter: (options) => [options?.title, 'Tallyho'].filter(Boolean).join(' · ') };

/** Home lies under a linked screen, unless that screen is shown to someone who is signed out and so has no Home. */
function stateAt(path, options, isSignedIn) {
  // The tallyho:// scheme and Expo's own server have no /app in their addresses.
  const state = getStateFromPath(path.replace(/^\/?(app\b\/?)?/, '/app/'), options);
  const route = state?.routes.at(-1);
  if (!route) return state;
  if (!isSignedIn && !(route.name in SIGNED_IN)) return { routes: [route] };
  // With a key of its own, Home is not drawn and loaded afresh under each address that is opened.
  return { ...state, routes: state.routes.map((each) => (each.name === 'Home' ? { ...each, key: 'Home' } : each)) };
}

const linkingFor = (serverUrl, isSignedIn) => ({
  prefixes: [createURL('/'), serverUrl],
  config: { path: 'app', initialRouteName: 'Home', screens: PATHS },
  getStateFromPath: (path, options) => stateAt(path, options, isSignedIn),
  // With its slash, Home's address needs no redirect.
  getPathFromState: (state, options) => getPathFromState(state, options).replace(/^\/app$/, '/app/'),
});

export function Navigation() {
  const { api } = useServices();
  const isSignedIn = useIsSignedIn();
  const linking = useMemo(() => linkingFor(api.urlOf(''), isSignedIn), [api, isSignedIn]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'fade_from_bottom' }}
        // A link opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {Object.entries({ ...(isSignedIn ? SIGNED_IN : SIGNED_OUT), ...ANYONE }).map(
          ([name, { title, getComponent }]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} options={{ title }} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

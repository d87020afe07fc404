import { DefaultTheme, NavigationContainer, getPathFromState, getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { Suspense, lazy, useMemo } from 'react';
import { Backdrop } from './components/base/Backdrop.js';
import { Loading } from './components/base/QueryState.js';
import { useServices, useUser } from './hooks/useServices.js';
import HomeScreen from './screens/HomeScreen.js';
import SignInScreen from './screens/SignInScreen.js';
import { colors } from './theme.js';

/** Each screen's path under /app/, and its name in the browser's tab. Browsers fetch the lazy ones after Home. */
const SIGNED_IN = {
  Home: { path: '', title: 'Home', component: HomeScreen },
  Events: { path: 'events', title: 'Events', component: lazy(() => import('./screens/EventsScreen.js')) },
  Event: { path: 'events/:eventId', title: 'Event', component: lazy(() => import('./screens/EventScreen.js')) },
  Scoring: {
    path: 'events/:eventId/scoring',
    title: 'Scoring',
    component: lazy(() => import('./screens/ScoringScreen.js')),
  },
  Remote: {
    path: 'events/:eventId/remote',
    title: 'Remote',
    component: lazy(() => import('./screens/RemoteScreen.js')),
  },
  Present: {
    path: 'events/:eventId/present',
    title: 'Presenting',
    component: lazy(() => import('./screens/PresentScreen.js')),
  },
  Share: {
    path: 'events/:eventId/share',
    title: 'Share results',
    component: lazy(() => import('./screens/ShareScreen.js')),
  },
  Pair: { path: 'pair/:code', title: 'Pair a display', component: lazy(() => import('./screens/PairScreen.js')) },
  Leagues: { path: 'leagues', title: 'Leagues', component: lazy(() => import('./screens/LeaguesScreen.js')) },
  League: { path: 'leagues/:leagueId', title: 'League', component: lazy(() => import('./screens/LeagueScreen.js')) },
  Teams: { path: 'teams', title: 'Teams', component: lazy(() => import('./screens/TeamsScreen.js')) },
  Questions: { path: 'questions', title: 'Questions', component: lazy(() => import('./screens/QuestionsScreen.js')) },
  Import: {
    path: 'questions/import',
    title: 'Import questions',
    component: lazy(() => import('./screens/ImportScreen.js')),
  },
  Settings: { path: 'settings', title: 'Settings', component: lazy(() => import('./screens/SettingsScreen.js')) },
};
const SIGNED_OUT = { SignIn: { path: 'sign-in', title: 'Sign in', component: SignInScreen } };
const ANYONE = {
  Display: { path: 'tv', title: 'Display', component: lazy(() => import('./screens/DisplayScreen.js')) },
};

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
  return isSignedIn || !route || route.name in SIGNED_IN ? state : { routes: [route] };
}

const linkingFor = (serverUrl, isSignedIn) => ({
  prefixes: [createURL('/'), serverUrl],
  config: { path: 'app', initialRouteName: 'Home', screens: PATHS },
  getStateFromPath: (path, options) => stateAt(path, options, isSignedIn),
  // With its slash, Home's address needs no redirect.
  getPathFromState: (state, options) => getPathFromState(state, options).replace(/^\/app$/, '/app/'),
});

const whileFetching = (
  <Backdrop>
    <Loading onBackdrop />
  </Backdrop>
);

export function Navigation() {
  const { api } = useServices();
  const isSignedIn = Boolean(useUser());
  const linking = useMemo(() => linkingFor(api.urlOf(''), isSignedIn), [api, isSignedIn]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'fade_from_bottom' }}
        screenLayout={({ children }) => <Suspense fallback={whileFetching}>{children}</Suspense>}
        // A link opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {Object.entries({ ...(isSignedIn ? SIGNED_IN : SIGNED_OUT), ...ANYONE }).map(([name, { title, component }]) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { usePushUnregistration } from '../hooks/useNotifications';
import { selectSessionStatus } from '../store/slices/sessionSlice';
import { memberRoutes } from './routes';
import { deactivatedRoutes, onboardingRoutes, signInRoutes } from './routes/sessionRoutes';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

/** Only the routes of the session's status exist, and the first of them opens. */
const ROUTES_BY_STATUS = {
  signedOut: signInRoutes,
  expired: signInRoutes,
  needsOrganization: onboardingRoutes,
  deactivated: deactivatedRoutes,
  signedIn: { Tabs: TabNavigator, ...memberRoutes },
};

export function RootNavigator() {
  const status = useSelector(selectSessionStatus);
  usePushUnregistration(status === 'signedIn');
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(ROUTES_BY_STATUS[status]).map(([name, component]) => (
        <RootStack.Screen key={name} name={name} component={component} />
      ))}
    </RootStack.Navigator>
  );
}

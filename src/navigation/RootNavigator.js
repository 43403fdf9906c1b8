import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memberRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

function renderRoutes(routes) {
  return Object.entries(routes).map(([name, component]) => (
    <RootStack.Screen key={name} name={name} component={component} />
  ));
}

export function RootNavigator() {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {renderRoutes({ Tabs: TabNavigator, ...memberRoutes })}
    </RootStack.Navigator>
  );
}

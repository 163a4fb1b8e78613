import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { STACK_ROUTES } from "./appRoutes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map(({ name, component, options, getId }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
          getId={getId}
        />
      ))}
    </Stack.Navigator>
  );
}

import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useColors } from '../components/theme';
import { EditScreen } from './calculate/EditScreen';
import { NavigationContext, type Navigation, type Pages } from './navigation';
import { ResultScreen } from './result/ResultScreen';
import { SecurityScreen } from './security/SecurityScreen';

const Stack = createStackNavigator<Pages & { tabs: undefined }>();

/** Mounted only while a page is open, so that start-up does not pay for the navigator. Its first route stands for the tabs. */
export default function PageStack({
  first,
  onClose,
}: {
  first: { name: keyof Pages; params: object };
  onClose(): void;
}) {
  const container = useNavigationContainerRef();
  const background = useColors().paper;
  const navigation = useMemo<Navigation>(
    () => ({
      open: (name, params) => container.dispatch(StackActions.push(name, params)),
      back: () => container.goBack(),
    }),
    [container],
  );
  return (
    <NavigationContext value={navigation}>
      <NavigationContainer
        ref={container}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        documentTitle={{ enabled: false }}
        initialState={{ index: 1, routes: [{ name: 'tabs' }, first] }}
        onStateChange={(state) => state?.index === 0 && onClose()}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
          <Stack.Screen name="tabs">{() => null}</Stack.Screen>
          <Stack.Screen name="result">{({ route }) => <ResultScreen {...route.params} />}</Stack.Screen>
          <Stack.Screen name="edit">{({ route }) => <EditScreen {...route.params} />}</Stack.Screen>
          <Stack.Screen name="security" component={SecurityScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationContext>
  );
}

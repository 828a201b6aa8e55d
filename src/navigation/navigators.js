import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();
export const Tabs = createBottomTabNavigator();

/** Screens draw their own ScreenHeader. */
export const screenOptions = { headerShown: false };

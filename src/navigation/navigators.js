import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();
export const Tabs = createBottomTabNavigator();

/** Screens draw their own ScreenHeader. */
export const screenOptions = { headerShown: false };

/** For the camera and the viewer, which must cover the screen even above a modal. */
export const mediaScreenOptions = {
  presentation: 'fullScreenModal',
  animation: 'fade',
};

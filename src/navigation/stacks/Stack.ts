import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../routes';

/** Each tab's inner screens sit in this one stack above the tabs, which hides the tab bar and lets any tab open any of them. */
export const Stack = createNativeStackNavigator<Routes>();

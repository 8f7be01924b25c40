import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Routes } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

export type At<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

import type { NativeStackNavigationOptions } from 'expo-router';

/** Every screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

import { Stack } from 'expo-router';

/** The layout of a group whose screens draw their own headers. */
export function PlainStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

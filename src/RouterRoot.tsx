import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// Fast Refresh re-executes this module when a route is added, so it must have no side effects.
export function RouterRoot(): ReactElement {
  return <ExpoRoot context={require.context('../app', true, /\.tsx$/)} />;
}

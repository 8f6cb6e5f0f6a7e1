import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders, type CreateServices } from './startup/AppProviders';

void preventAutoHideAsync();

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ createServices }: { createServices: CreateServices }) {
  return (
    <AppProviders createServices={createServices}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

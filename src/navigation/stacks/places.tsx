import type { ReactElement } from 'react';
import { CopySetupScreen } from '@/screens/places/CopySetupScreen';
import { PlaceEditorScreen } from '@/screens/places/PlaceEditorScreen';
import { PlaceScreen } from '@/screens/places/PlaceScreen';
import { Stack } from './Stack';

export const placesScreens: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
    <Stack.Screen
      name="Place"
      component={PlaceScreen}
      getId={({ params }) => `${params.accommodationId} ${params.tab}`}
    />
    <Stack.Screen name="CopySetup" component={CopySetupScreen} />
  </Stack.Group>
);

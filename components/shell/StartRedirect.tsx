import { Redirect } from 'expo-router';

import { useUser } from '@/hooks/useUser';

import { getStage } from './stage';

const START_PATHS = {
  signedOut: '/welcome',
  registration: '/register',
  workshopSetup: '/setup',
  signedIn: '/',
};

/** Opens the first screen of the account's stage. A navigation to `/` does nothing while that is protected. */
export function StartRedirect() {
  return <Redirect href={START_PATHS[getStage(useUser())]} />;
}

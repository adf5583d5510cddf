import * as Linking from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { useAction, useShowError } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useRuntime';
import { useGetCatalogQuery } from '@/services/api/catalog';
import { useStartIdentityImportMutation } from '@/services/api/identity';

const RETURN_PATH = '/identity/return';

/** Runs the identity sign-in, which ends on the return route whatever its result. */
export function useIdentityImport() {
  const { links } = useDevice();
  const isAvailable = useGetCatalogQuery().data?.providers.identity ?? false;
  const showError = useShowError();
  const [start] = useStartIdentityImportMutation();

  async function openSignIn() {
    const returnUrl = Linking.createURL(RETURN_PATH.slice(1));
    const { url } = await start({ identityStartInput: { returnUrl } }).unwrap();
    return links.openAuthSession(url, returnUrl);
  }

  const { run, isRunning } = useAction(async () => {
    // After a failure, the toast gives the cause and the return route offers manual entry.
    const returnLink = await openSignIn().catch(showError);
    // Android also delivers the link to the router, which opens the route by itself.
    if (returnLink && Platform.OS === 'android') return;
    const params = returnLink ? Linking.parse(returnLink).queryParams : null;
    router.push({ pathname: RETURN_PATH, params: params ?? {} });
  });

  return { isAvailable, isImporting: isRunning, startImport: () => run() };
}

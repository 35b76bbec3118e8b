import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { followLiveEvents, queryClient } from '../api/client.ts';
import { useRead } from '../api/hooks.ts';
import { StaffContext, readToken, watchToken } from '../api/session.ts';
import { SignInPage } from '../sign-in/sign-in-page.tsx';
import { Loaded } from '../ui/states.tsx';
import { Shell } from './shell.tsx';

// Nothing that one person read may be left for the next.
let lastToken = readToken();
watchToken(() => {
  if (readToken() !== lastToken) queryClient.clear();
  lastToken = readToken();
});

/** Signing in leaves the address alone, so a colleague's link opens where it pointed. */
export function SignInGate(): ReactNode {
  const token = useSyncExternalStore(watchToken, readToken);
  return token ? <SignedIn key={token} /> : <SignInPage />;
}

function SignedIn(): ReactNode {
  useEffect(() => followLiveEvents(), []);
  return (
    <Loaded query={useRead('GET /ops/v1/me')}>
      {(staff) => (
        <StaffContext value={staff}>
          <Shell />
        </StaffContext>
      )}
    </Loaded>
  );
}

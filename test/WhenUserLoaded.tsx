import type { PropsWithChildren } from 'react';

import { useIsSignedIn } from '../src/libs/hooks/useSession';
import { useMe } from '../src/libs/queries/me';

/** Like the root navigator, mounts nothing for a signed-in user until `GET /me` has loaded. */
export function WhenUserLoaded({ children }: PropsWithChildren) {
  return useIsSignedIn() ? <WhenMeLoaded>{children}</WhenMeLoaded> : children;
}

function WhenMeLoaded({ children }: PropsWithChildren) {
  return useMe().data ? children : null;
}

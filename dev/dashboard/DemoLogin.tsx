import { useMutation } from '@tanstack/react-query';

import type { DevelopmentServer } from '../server/DevelopmentServer';
import { DEVICES, restartApp } from './phoneFrames';

async function signInDemoCouple(server: DevelopmentServer): Promise<void> {
  const [firstEmail, secondEmail] = await server.createDemoCouple();
  restartApp(DEVICES[0], { credentials: await server.signIn(firstEmail) });
  restartApp(DEVICES[1], { credentials: await server.signIn(secondEmail) });
}

export function DemoLogin({ server }: { server: DevelopmentServer }) {
  const { error, isPending, mutate } = useMutation({ mutationFn: signInDemoCouple });

  return (
    <>
      <button className="primary" disabled={isPending} onClick={() => mutate(server)}>
        Sign in as Alex and Sam
      </button>
      {error && <p role="alert">{error.message}</p>}
    </>
  );
}

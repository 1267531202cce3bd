import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { DevelopmentServer } from '../server/DevelopmentServer';
import { DEVICES, restartApp } from './phoneFrames';

async function signInDemoCouple(server: DevelopmentServer): Promise<void> {
  const [firstEmail, secondEmail] = await server.createDemoCouple();
  restartApp(DEVICES[0], { credentials: await server.signIn(firstEmail) });
  restartApp(DEVICES[1], { credentials: await server.signIn(secondEmail) });
}

function describeError(error: Error): string {
  const isRateLimited = isAxiosError(error) && error.status === 429;
  return isRateLimited
    ? 'The demo addresses have used up their sign-in codes for now.'
    : error.message;
}

export function DemoLogin({ server }: { server: DevelopmentServer }) {
  const { error, isPending, mutate } = useMutation({ mutationFn: signInDemoCouple });

  return (
    <>
      <button className="primary" disabled={isPending} onClick={() => mutate(server)}>
        Sign in as Alex and Sam
      </button>
      {error && <p role="alert">{describeError(error)}</p>}
    </>
  );
}

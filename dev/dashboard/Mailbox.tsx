import { useQuery } from '@tanstack/react-query';

import { findSignInCode, type DevelopmentServer } from '../server/DevelopmentServer';

const POLL_INTERVAL_MS = 1500;

export function Mailbox({ server }: { server: DevelopmentServer }) {
  const { data: messages, isError } = useQuery({
    queryKey: ['messages'],
    queryFn: () => server.listMessages(),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <section className="card" aria-label="Mail">
      <h2>Mail</h2>
      {isError && <p role="alert">The development server does not answer.</p>}
      <ul data-placeholder="Sign-in codes and all other mail arrive here.">
        {messages?.map(message => (
          <li key={message.id}>
            <details className="item">
              <summary>
                <code>{findSignInCode(message)}</code>
                <small>{message.to}</small>
                <strong>{message.subject}</strong>
              </summary>
              <p>{message.text}</p>
            </details>
          </li>
        ))}
      </ul>
    </section>
  );
}

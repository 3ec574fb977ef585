import { useEffect, useState } from 'react';
import { CopyButton } from './CopyButton';

const POLL_INTERVAL_MS = 1500;

interface Mail {
  subject: string;
  time: string;
  to: Array<{ address: string }>;
}

interface InboxState {
  description: string;
  code?: string;
}

export function LatestCode() {
  const [state, setState] = useState<InboxState>({
    description: 'Reading the inbox…',
  });

  useEffect(() => {
    const timer = setInterval(
      () =>
        fetchInboxState().then(setState, () =>
          setState({ description: 'The inbox is not running.' }),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Latest mailed code</h2>
      <div className="code">
        {state.code && <CopyButton text={state.code} />}
      </div>
      <p>{state.description}</p>
    </section>
  );
}

async function fetchInboxState(): Promise<InboxState> {
  const response = await fetch('/maildev/api/email');
  const mails: Mail[] = await response.json();
  const newestFirst = mails.toSorted((a, b) => b.time.localeCompare(a.time));
  for (const { subject, time, to } of newestFirst) {
    const code = /\b\d{6}\b/.exec(subject)?.[0];
    if (code) {
      const sentAt = new Date(time).toLocaleTimeString();
      return { code, description: `To ${to[0].address} at ${sentAt}` };
    }
  }
  return { description: 'Sign in, and the code appears here.' };
}

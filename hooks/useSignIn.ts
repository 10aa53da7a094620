import { useState } from 'react';

import { credentialsSchema, type Credentials } from '@/domain/schema/auth';
import { ApiError } from '@/services/api/api-error';
import { useConnectionStore } from '@/store/ConnectionStore';
import { signIn } from '@/store/session-actions';

import { useTexts } from './useTexts';

interface SignIn {
  readonly problem: string | undefined;
  readonly busy: boolean;
  submit(credentials: Credentials): Promise<void>;
}

export function useSignIn(): SignIn {
  const texts = useTexts();
  const connected = useConnectionStore((state) => state.connected);
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  function describe(error: unknown): string {
    const failure = error instanceof ApiError ? error.failure : 'storage';
    if (failure === 'unauthorized') return texts.signIn.wrong;
    if (failure === 'network') return `${texts.sync.failures.network} ${texts.signIn.connectFirst}`;
    return texts.sync.failures[failure];
  }

  async function submit(input: Credentials): Promise<void> {
    const credentials = credentialsSchema.safeParse(input);
    if (!credentials.success) return setProblem(texts.signIn.missing);
    setProblem(undefined);
    setBusy(true);
    await signIn(credentials.data).catch((error) => setProblem(describe(error)));
    setBusy(false);
  }

  return { problem: connected ? problem : texts.signIn.connectFirst, busy, submit };
}

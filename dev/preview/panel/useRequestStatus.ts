import { useState } from 'react';

/** The dev bank, through the preview server's proxy. */
export const BANK_URL = '/bank';

interface RequestStatus {
  isPending: boolean;
  /** The text that the last request resolved to, or its error message. */
  statusText: string;
  runRequest: (request: () => Promise<string>) => void;
}

export function useRequestStatus(): RequestStatus {
  const [statusText, setStatusText] = useState<string | null>('');

  function runRequest(request: () => Promise<string>): void {
    setStatusText(null);
    request().then(setStatusText, (error: Error) => setStatusText(error.message));
  }

  return { isPending: statusText === null, statusText: statusText ?? 'Please wait', runRequest };
}

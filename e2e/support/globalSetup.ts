import { startTestStack } from '../../dev/services/stack';

/** Starts one stack for the run, and returns its teardown. Workers inherit the addresses. */
export default async function startServices(): Promise<() => Promise<void>> {
  const stack = await startTestStack({ hasPreview: true });
  process.env.BANK_URL = stack.bankUrl;
  process.env.INBOX_URL = stack.inboxUrl;
  process.env.PREVIEW_URL = stack.previewUrl;
  return stack.stop;
}

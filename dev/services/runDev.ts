import { startDevStack } from './stack';

async function runDev(): Promise<void> {
  const stack = await startDevStack();
  console.log(`
API      ${stack.apiUrl}
Bank     ${stack.bankUrl}/faq
Mail     ${stack.inboxUrl}
Preview  ${stack.previewUrl}`);
  process.exitCode = (await stack.exited) ? 0 : 1;
}

runDev().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

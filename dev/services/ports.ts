export interface StackPorts {
  api: number;
  bank: number;
  preview: number;
  smtp: number;
  inbox: number;
}

export const DEV_PORTS = {
  api: 8000,
  bank: 8100,
  preview: 5173,
  metro: 8081,
  smtp: 1025,
  inbox: 1080,
} as const;

/** One host name for all services, so that the bank's cookies are first-party in the preview. */
export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}

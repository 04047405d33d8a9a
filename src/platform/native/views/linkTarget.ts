const SYSTEM_PROTOCOLS = ['https:', 'mailto:', 'tel:'];

/** The web view has no address bar, so it shows only the origin of `pageUrl`. */
export function getLinkTarget(pageUrl: string, linkUrl: string): 'webView' | 'system' | 'none' {
  let link: URL;
  try {
    link = new URL(linkUrl);
  } catch {
    return 'none';
  }
  if (link.origin === new URL(pageUrl).origin) {
    return 'webView';
  }
  return SYSTEM_PROTOCOLS.includes(link.protocol) ? 'system' : 'none';
}

import type { SignInBrowser } from '../../src/platform/types';

/** Shows the bank's sign-in page in an iframe inside `sheet`. */
export function createSignInSheet(sheet: HTMLDialogElement): SignInBrowser {
  const redirectUri = `${location.origin}/signed-in.html`;

  function openSheet(authorizationUrl: string): Promise<string | null> {
    const frame = sheet.ownerDocument.createElement('iframe');
    frame.title = 'Bank sign-in';
    frame.src = authorizationUrl;
    frame.onload = () => {
      // `contentDocument` is null while the frame shows the bank's origin.
      const url = frame.contentDocument?.URL;
      if (url?.startsWith(redirectUri)) {
        sheet.close(url);
      }
    };
    sheet.returnValue = '';
    sheet.append(frame);
    sheet.show();
    frame.focus();

    return new Promise((resolve) => {
      sheet.onclose = () => {
        frame.remove();
        resolve(sheet.returnValue || null);
      };
    });
  }

  return { redirectUri, open: openSheet };
}

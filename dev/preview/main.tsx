import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';

import { App } from '../../src/App';
import { createWallet } from '../../src/createWallet';
import { BankControls } from './panel/BankControls';
import { PhoneControls } from './panel/PhoneControls';
import { TerminalControls } from './panel/TerminalControls';
import { WalletReadout } from './panel/WalletReadout';
import { createPreviewPhone } from './previewPhone';
import { SystemUi } from './system/SystemUi';
import { BROWSER_VIEWS } from './views';

// The bank's cookies are first-party only under the host name that the bank uses.
if (location.hostname !== 'localhost') {
  parent.location.hostname = 'localhost';
}

const phone = createPreviewPhone(parent.document.querySelector('#sign-in')!);
const wallet = createWallet(phone.platform);
void wallet.start();

createRoot(document.querySelector('#app')!).render(<App wallet={wallet} views={BROWSER_VIEWS} />);
createRoot(parent.document.querySelector('#system')!).render(<SystemUi phone={phone} />);
createRoot(parent.document.querySelector('#panel')!).render(
  <Provider store={wallet.store}>
    <div>
      <TerminalControls phone={phone} />
      <BankControls />
      <WalletReadout />
    </div>
    <PhoneControls phone={phone} />
  </Provider>,
);

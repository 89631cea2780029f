import './page.css';
import {i18n} from '@i18n';
import {createRoot} from 'react-dom/client';
import {App} from '../src/App';

document.documentElement.lang = i18n.language;
i18n.on('languageChanged', language => (document.documentElement.lang = language));

createRoot(document.getElementById('root') as HTMLElement, {
  // A crash that the error boundary catches is still a fault, and should show as one.
  onCaughtError: error => reportError(error),
}).render(<App />);

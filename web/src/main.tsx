import './configureZod';
import './page.css';
import { App } from '@/App';
import { installDevice } from '@/device/current';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { browserDevice } from './device/browserDevice';

// Takes inactive sections out of the page's layout; by default a browser only covers them.
enableScreens();
installDevice(browserDevice);
const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');
createRoot(container).render(<App />);

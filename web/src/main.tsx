import './configureZod';
import './page.css';
import { App } from '@/App';
import { installDevice } from '@/device/current';
import { createRoot } from 'react-dom/client';
import { browserDevice } from './device/browserDevice';

installDevice(browserDevice);
const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');
createRoot(container).render(<App />);

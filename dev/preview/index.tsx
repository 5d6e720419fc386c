import './idleCallbackTimeout';
import '@expo/metro-runtime';
import './browserShims';
import './preview.css';

import { App } from '@shell/App';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';
import { createPreview, type Preview } from './createPreview';
import type { SiteOptions } from '../simulator/simulatedSite';

declare global {
  interface Window {
    /** Set by a test before the page loads. The app then waits for `startApp`. */
    testSiteOptions?: SiteOptions;
    preview: Preview;
    startApp: () => void;
  }
}

const preview = createPreview(window.testSiteOptions);
window.preview = preview;
window.startApp = () => registerRootComponent(() => <App services={preview.services} />);

if (!window.testSiteOptions) {
  window.startApp();
}

// The body is the phone, because react-native-web appends modals to it. The panel is its sibling.
const panelElement = document.documentElement.appendChild(document.createElement('aside'));
createRoot(panelElement).render(<ControlPanel {...preview} />);

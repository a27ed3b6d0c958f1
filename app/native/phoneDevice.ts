import type { ConnectivityService, DeviceServices } from '@/device/types';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { sentryDsn, serverUrl } from './buildSettings';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { EmbeddedPage } from './EmbeddedPage';
import { files } from './files';
import { keystore } from './keystore';
import { loadPdfFonts } from './pdfFonts';
import { PdfView } from './PdfView';
import { picker } from './picker';
import { scanner } from './scanner';
import { share } from './share';
import { SignaturePad } from './SignaturePad';

// The sync engine finds out whether the server answers, so NetInfo's own probe of a third-party host is turned off.
NetInfo.configure({ reachabilityShouldRun: () => false });

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const removeNetworkListener = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && listener(true));
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  },
};

/** The entry point adds `push`. */
export const phoneDevice: Omit<DeviceServices, 'push'> = {
  serverUrl,
  storage: createAsyncStorage('soleboard'),
  keystore,
  files,
  picker,
  share,
  connectivity,
  crashReporter: createCrashReporter(sentryDsn),
  scanner,
  loadPdfFonts,
  SignaturePad,
  DateTimeInput,
  PdfView,
  EmbeddedPage,
};

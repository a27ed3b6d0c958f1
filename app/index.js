import 'react-native-get-random-values';
import './native/textDecoder';
import { AppRegistry } from 'react-native';
import { createNotifeePushService } from '../dev/notifeePushService';
import { name } from './app.json';
import { phoneDevice } from './native/phoneDevice';
import { App } from './src/App';
import { installDevice } from './src/device/current';

installDevice({ ...phoneDevice, push: createNotifeePushService() });
AppRegistry.registerComponent(name, () => App);

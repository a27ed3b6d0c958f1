import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { phoneDevice } from './native/phoneDevice';
import { App } from './src/App';
import { installDevice } from './src/device/current';

installDevice(phoneDevice);
AppRegistry.registerComponent(name, () => App);

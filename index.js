import {AppRegistry} from 'react-native';
import app from './app.json';
import {App} from './src/App';
import {startCrashReports} from './src/services/crashReports';
import {startPush} from './src/services/push';

startCrashReports();
startPush();
AppRegistry.registerComponent(app.name, () => App);

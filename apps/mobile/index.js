// Hermes lacks what these two add, and uuid and i18next need it, so they load first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createDevice } from './src/native/adapters/createDevice';
import { startApp } from './src/startApp';

// Babel writes the address in here when it builds the bundle: see bundling/inlineServerUrl.js.
const app = startApp(createDevice(process.env.HEREABOUTS_SERVER_URL));

function Root() {
  return <App app={app} />;
}

AppRegistry.registerComponent(name, () => Root);
// Android starts and ends this: see BackgroundTimers.kt.
AppRegistry.registerHeadlessTask('keepTimersRunning', () => () => new Promise(() => undefined));

import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/native/phone';

const services = createPhoneServices();
const Warmread = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Warmread);

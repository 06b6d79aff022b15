import 'react-native-get-random-values';
import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/services/native';
import { getReleaseApiUrl } from './src/services/native/config';

registerApp(createNativeServices(getReleaseApiUrl()));

import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each branch evaluates modules that the other runtime cannot load.
if (Platform.OS === 'web') require('./startInBrowser');
else require('./startOnPhone');

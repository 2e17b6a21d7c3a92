import { configure } from '@testing-library/react-native';

import '@/i18n';

// React Native loads its components on first use, so a first render can include their transform.
configure({ asyncUtilTimeout: 60_000 });

import { configure } from '@testing-library/react-native';

import '@/i18n';

configure({ asyncUtilTimeout: 15_000 });

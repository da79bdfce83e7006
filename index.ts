import { registerRootComponent } from 'expo';

import { Weekboard } from '@/app/_layout';

const start = (): void => registerRootComponent(Weekboard);

// react-native-web throws and catches an error as it loads. With the bundle's top level in that error's stack trace,
// V8 parses the whole bundle again to find its line, although it had the compiled code at hand.
if (process.env.EXPO_OS === 'web') queueMicrotask(start);
else start();

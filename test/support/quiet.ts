import {Platform} from 'react-native';

// Transitions finish at once, instead of on a timer after the step that started them.
Object.defineProperty(Platform, 'isDisableAnimations', {value: true});

/** What libraries say about their own code. Anything else is still printed. */
const NOT_OURS = {
  // The carousel passes dependency lists that only Reanimated's web version reads.
  warn: /^\[Reanimated\] Dependencies should only be used on the web/,
  // The tab navigator sets its state from a timer of its own.
  error: /^An update to %s inside a test was not wrapped in act.* BottomTabView$/s,
};

for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (...parts: unknown[]) => {
    if (!NOT_OURS[level].test(parts.map(String).join(' '))) print(...parts);
  };
}

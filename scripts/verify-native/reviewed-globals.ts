/** By path in node_modules, the missing globals whose uses were read and cannot throw in this app. */
const REVIEWED_GLOBALS: Record<string, string[]> = {
  // Defines it on globalThis first.
  '@react-navigation/native/': ['REACT_NAVIGATION_DEVTOOLS'],
  // Only its asynchronous functions, and Pare calls none.
  'fflate/': ['Worker', 'postMessage'],
  // After a test of global.FinalizationRegistry.
  'react-native-mmkv/': ['FinalizationRegistry'],
  // Only on the web or under Jest.
  'react-native/Libraries/Pressability/': ['document'],
  'react-native-paper/': ['document'],
  'react-native-reanimated/': ['location', 'jest'],
  // Only in an event handler of a component that Pare does not render.
  'react-native/src/private/components/virtualview/': ['VirtualViewMode', 'VirtualViewRenderState'],
  // An assignment inside a try block.
  'regenerator-runtime/': ['regeneratorRuntime'],
};

export function isReviewedUse(file: string, globalName: string): boolean {
  return Object.entries(REVIEWED_GLOBALS).some(
    ([packagePath, names]) =>
      file.includes(`/node_modules/${packagePath}`) && names.includes(globalName),
  );
}

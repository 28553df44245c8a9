const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const APP_FILES = ['App.js', 'index.js', 'src/**'];

const FLOW_NAMES = readdirSync(`${__dirname}/src/screens`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

// index.js -> App.js -> screens -> components -> modules -> services/ServicesContext.js, utils
const IMPORT_ZONES = [
  { target: ['App.js', 'index.js', 'src'], from: ['dev', 'test', 'tools'] },
  { target: 'src', from: ['App.js', 'index.js'] },
  { target: ['src/components', 'src/modules', 'src/services', 'src/utils'], from: 'src/screens' },
  { target: ['src/modules', 'src/services', 'src/utils'], from: ['src/components', 'assets'] },
  { target: ['src/services', 'src/utils'], from: 'src/modules' },
  { target: 'src/utils', from: 'src/services' },
  {
    target: ['App.js', 'src/screens', 'src/components', 'src/modules'],
    from: 'src/services',
    except: ['ServicesContext.js'],
    message: 'Reach the device through useServices().',
  },
  ...FLOW_NAMES.map((flowName) => ({
    target: `src/screens/${flowName}`,
    from: 'src/screens',
    except: [flowName],
    message: 'A flow navigates to another flow; what both use belongs in components or modules.',
  })),
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  'react-native-background-timer',
  'react-native-device-info',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-vision-camera',
  'uuid',
].map((name) => ({ name, message: 'Only an adapter in src/services imports a device library.' }));

const REPLACED_PRIMITIVES = [
  { name: 'react-i18next', message: 'Use useLocalization().' },
  {
    name: 'react-native',
    importNames: ['Alert', 'Button', 'Image', 'Linking', 'Switch', 'Text', 'TouchableOpacity'],
    message: 'Use Dialog, Button, Picture, useServices().system, SwitchRow, Text or Touchable.',
  },
  { name: 'react-native', importNames: ['Dimensions', 'useWindowDimensions'], message: 'Use useSafeAreaFrame().' },
];

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', '**/.expo/', 'test-results/'] },
  ...expoConfig,
  { rules: { curly: 'error', eqeqeq: ['error', 'always', { null: 'ignore' }], 'prefer-const': 'error' } },
  // A Playwright fixture with no dependencies must still destructure its first parameter.
  {
    files: ['test/**', 'tools/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: APP_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'fetch', 'WebSocket', 'window', 'XMLHttpRequest'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="fontWeight"]', message: 'Use a font family from theme.js.' },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/services/**', 'src/components/Text.js', 'src/modules/localization/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [...DEVICE_LIBRARIES, ...REPLACED_PRIMITIVES] }] },
  },
  { files: ['*.config.js', 'dev/*.config.js', 'test/**', 'tools/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
];

import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.toptan.market';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Toptan uses the camera to scan barcodes and to photograph your products.',
    NSPhotoLibraryUsageDescription: 'Toptan uses the photos you choose for your products.',
  },
  tr: {
    NSCameraUsageDescription: 'Toptan, barkod okutmak ve ürünlerinizin fotoğrafını çekmek için kamerayı kullanır.',
    NSPhotoLibraryUsageDescription: 'Toptan, seçtiğiniz fotoğrafları ürünleriniz için kullanır.',
  },
};
const cameraPermission = PERMISSION_TEXTS.en.NSCameraUsageDescription;
const photosPermission = PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription;

/** Linked to the user, needed for the app to work, and never used for tracking. */
const COLLECTED_DATA = {
  purchases: ['PurchaseHistory'],
  financialInfo: ['PaymentInfo', 'OtherFinancialInfo'],
  contactInfo: ['Name', 'EmailAddress', 'PhoneNumber', 'PhysicalAddress'],
  userContent: ['PhotosorVideos', 'CustomerSupport', 'OtherUserContent'],
  identifiers: ['UserID'],
};

const config: ExpoConfig = {
  name: 'Toptan',
  slug: 'toptan',
  scheme: 'toptan',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: PERMISSION_TEXTS.en }, tr: { ios: PERMISSION_TEXTS.tr } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: Object.values(COLLECTED_DATA)
        .flat()
        .map((kind) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#09090B',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    'expo-font',
    'expo-image',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
  ],
  extra: { serverUrl: process.env.TOPTAN_SERVER_URL },
};

export default config;

import './global.css';

import { Config } from 'react-native-config';

import { parseBuildSettings } from './src/platform/native/buildSettings';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { getNativeViews } from './src/platform/native/views/nativeViews';
import { registerApp } from './src/registerApp';

registerApp(createNativePlatform(parseBuildSettings(Config)), getNativeViews);

/** The dev entry: the app in a browser, with fakes in place of the device's services. */
import '@expo/metro-runtime';

import { showPhoneFrame } from './phone-frame';
import { startApp } from './start-app';

/** Narrower windows show the app alone. So do touch screens, whatever their size. */
const isWideDesktopWindow = window.matchMedia('(min-width: 700px) and (pointer: fine)').matches;

if (isWideDesktopWindow && window.parent === window) showPhoneFrame();
else void startApp();

import { create } from 'zustand';
import { readDeviceLocale } from '@/services/device/deviceLocale';

/** How the device writes dates, times and units. Finding out is slow, so nothing uses it before the first paint. */
export const useLocale = create(readDeviceLocale);

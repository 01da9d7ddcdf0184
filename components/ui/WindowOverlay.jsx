import { Fragment } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Draws its children above iOS page sheets, which cover the root view. */
export const WindowOverlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

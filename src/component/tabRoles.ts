import {Platform, type ViewProps} from 'react-native';

/**
 * React Native maps neither `tab` nor `tablist` to an iOS trait. VoiceOver calls a button a tab
 * when its parent has the `tabbar` trait. `collapsable` keeps that parent a native view.
 */
export const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar', collapsable: false},
  default: {role: 'tablist', collapsable: false},
});

export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

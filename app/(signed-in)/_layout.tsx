export { SignedInNavigator as default } from '@/components/shell/SignedInNavigator';

// A deep link opens its screen on top of the tabs, so that Back leads Home.
export const unstable_settings = { anchor: '(tabs)' };

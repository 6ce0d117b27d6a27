export { CrashScreen as ErrorBoundary } from '@/features/startup/startup-screens';
export { RootNavigator as default } from '@/features/startup/root-navigator';

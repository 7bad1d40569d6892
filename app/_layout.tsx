export { RootLayout as default } from '@/components/AppRoot/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/components/ErrorScreen/CrashScreen';

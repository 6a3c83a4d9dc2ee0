export { CrashScreen as ErrorBoundary } from '@/features/root/FailureScreen';
export { RootLayout as default } from '@/features/root/RootLayout';

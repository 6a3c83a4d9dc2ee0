export { WelcomeScreen as default } from '@/features/tutorial/WelcomeScreen';

export { ModesScreen as default } from '@/features/modes/ModesScreen';
